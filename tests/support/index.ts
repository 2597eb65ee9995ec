export { CHICAGO, LONDON } from '../../dev/fakes/positions';
export { renderApp } from './renderApp';
export { server, setUpServer } from './server';
