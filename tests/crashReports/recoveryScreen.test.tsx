import { act, screen } from '@testing-library/react-native';

import { setDestination, useDestinationStore } from '@/lib/stores/destination';
import { useMapPanelStore } from '@/lib/stores/mapPanel';

import { LONDON, renderApp, setUpServer } from '../support';
import { pressButton } from '../support/spotting';

const RENDER_ERROR = new Error('render failed');

setUpServer({ omittedSamples: ['incidents', 'radar'] });

// React logs every error that a boundary catches.
beforeAll(() => void jest.spyOn(console, 'error').mockImplementation());

/** Throws while a sheet is open or a destination is set. */
function FailingMap() {
  const panel = useMapPanelStore((state) => state.panel);
  const destination = useDestinationStore((state) => state.destination);
  if (panel || destination) throw RENDER_ERROR;
  return null;
}

async function renderRecoveryScreen() {
  const app = await renderApp({ services: { MapView: FailingMap } });
  await pressButton('Layers');
  await screen.findByText('Something went wrong');
  return app;
}

test('reports the render error', async () => {
  const app = await renderRecoveryScreen();

  expect(app.crashReporter.errors).toEqual([RENDER_ERROR]);
});

test('Try again returns to the Map without the sheet that failed', async () => {
  await renderRecoveryScreen();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
});

test('Start fresh recovers from stored data that fails every render', async () => {
  await renderApp({ services: { MapView: FailingMap } });
  act(() => setDestination({ name: 'London', region: null, ...LONDON }));
  await pressButton('Try again');

  await pressButton(/^Start fresh/);

  expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
});
