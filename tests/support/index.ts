export { CHICAGO, LONDON } from '../../dev/fakes/positions';
export * from './map';
export { renderApp } from './renderApp';
export { server, setUpServer } from './server';
