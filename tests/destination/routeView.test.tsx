import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { Polyline } from 'react-native-maps';

import { colors } from '@/constants/theme';

import { CHICAGO, renderApp, server, setUpServer } from '../support';
import { waitUntilIdle } from '../support/lifecycle';
import { pressButton } from '../support/spotting';
import { stubForecast } from '../weather/steps';
import { chooseDestination, stubRouteSummary } from './steps';

setUpServer({ omittedSamples: ['incidents', 'radar'] });

beforeAll(async () => {
  const reporter = await server.createUser();
  await reporter.createIncident({ type: 'debris', lat: 41.886, lng: -87.76, note: 'Far on the line' });
  await reporter.createIncident({ type: 'accident', lat: 41.886, lng: -87.69, note: 'Near on the line' });
  await reporter.createIncident({ type: 'pothole', lat: 41.85, lng: -87.72, note: 'Off the line' });
});

beforeEach(() => stubForecast());

async function renderRouteView(destinationName = 'Oak Park') {
  const app = await renderApp();
  await chooseDestination(destinationName);
  await pressButton('Route view');
  return app;
}

test('says that the line is not the road', async () => {
  await renderRouteView();

  expect(await screen.findByText('6.6 mi in a straight line, not your road')).toBeOnTheScreen();
});

test('lists the incidents in the corridor, nearest first', async () => {
  await renderRouteView();

  const rows = await screen.findAllByText(/ · .* the line$/);

  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Near on the line/);
  expect(rows[1]).toHaveTextContent(/Far on the line/);
});

test('names the slowest segment', async () => {
  await renderRouteView();

  expect(await screen.findByText(/^Slowest: miles 1\.\d to 2\.4$/)).toBeOnTheScreen();
});

test('draws the slow segments on the guide line', async () => {
  await renderRouteView();
  await screen.findByText(/^Slowest/);

  const strokeColors = screen.UNSAFE_getAllByType(Polyline).map((polyline) => polyline.props.strokeColor);

  expect(strokeColors).toEqual([colors.textPrimary, colors.jammed, colors.slow]);
});

test('opens Incident Detail from a row', async () => {
  await renderRouteView();

  await pressButton(/Near on the line/);

  expect(await screen.findByRole('heading', { name: 'Accident' })).toBeOnTheScreen();
});

test('says that no incidents are reported only while the answer is current', async () => {
  const app = await renderRouteView('Calumet City');
  await screen.findByText('No incidents reported along the way');

  await app.setOnline(false);

  expect(await screen.findByText('Incidents unknown')).toBeOnTheScreen();
  expect(screen.queryByText(/^No (incidents|slowdowns) reported/)).not.toBeOnTheScreen();
});

test('does not say that the route is clear while provider data is stale', async () => {
  stubRouteSummary({ isProviderDataStale: true });

  await renderRouteView();

  expect(await screen.findByText('Slowdowns unknown')).toBeOnTheScreen();
  expect(screen.getByText('Incidents unknown')).toBeOnTheScreen();
});

test('requests the route from a new origin only after the device has moved 1 km', async () => {
  const getOriginLats = () => server.proxy.getRequests('GET /route').map((url) => url.searchParams.get('originLat'));
  const app = await renderRouteView();
  await screen.findByText(/^Slowest/);

  await app.setPosition({ ...CHICAGO, lat: 41.892 });
  await waitUntilIdle();
  await app.setPosition({ ...CHICAGO, lat: 41.9 });

  await waitFor(() => expect(getOriginLats()).toContain('41.9'));
  expect(getOriginLats()).not.toContain('41.892');
});

test('names where and when the weather turns bad, and the assumed speed', async () => {
  await stubForecast({ windMs: 20 });

  await renderRouteView();

  expect(await screen.findByText(/^Severe wind near Chicago around \d+:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText('Leaving now · 50 mph average')).toBeOnTheScreen();
});

test('marks the best departure', async () => {
  const departure = { isFullyCovered: true, worstPoint: null };
  stubRouteSummary({
    departures: [
      { ...departure, departsAt: new Date().toISOString(), rating: 'poor', isBest: false },
      { ...departure, departsAt: addHours(new Date(), 1).toISOString(), rating: 'good', isBest: true },
    ],
  });

  await renderRouteView();

  expect(await screen.findByRole('radio', { name: /^\d.*, Good, best time$/ })).toBeOnTheScreen();
});

test('describes the trip for the selected departure', async () => {
  await renderRouteView();
  const departures = await screen.findAllByRole('radio');

  await userEvent.press(departures[2]);

  expect(screen.getByText(/^Leaving at \d+/)).toBeOnTheScreen();
});

test('shows the incidents when there is no forecast', async () => {
  await stubForecast({ isAvailable: false });

  await renderRouteView();

  expect(await screen.findByText('Trip forecast unavailable')).toBeOnTheScreen();
  expect(screen.getByText('2 incidents along the way')).toBeOnTheScreen();
});

test('returns to the Destination panel on Back', async () => {
  await renderRouteView();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Route view' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Polyline).length).toBe(0);
});
