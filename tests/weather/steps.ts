import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { containsCoordinate, type Coordinate } from '@/lib/geo';
import { useViewportStore, WORLD_CAMERA } from '@/lib/stores/viewport';

import { CHICAGO, renderApp, server } from '../support';

/** Sets the forecast everywhere. The defaults are fair weather at 15 °C. */
export function stubForecast(forecast: object = {}) {
  return server.callDevRoute('PUT', '/dev/weather', forecast);
}

/** Sets the alerts over Chicago. The defaults are those of a Winter Weather Advisory. */
export function stubAlerts(...alerts: object[]) {
  return server.callDevRoute('PUT', '/dev/alerts', { alerts });
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByLabelText(`${name} tab`));
}

export function waitForMapAt(point: Coordinate) {
  return waitFor(() => {
    const { viewport } = useViewportStore.getState();
    expect(viewport && viewport.zoom > WORLD_CAMERA.zoom && containsCoordinate(viewport.bbox, point)).toBe(true);
  });
}

/** Starts the app, lets the map centre on `position`, and opens the Weather tab. */
export async function renderWeatherStation(position = CHICAGO) {
  const app = await renderApp({ position });
  await waitForMapAt(position);
  await openTab('Weather');
  return app;
}
