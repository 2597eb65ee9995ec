import { screen, waitFor } from '@testing-library/react-native';
import { Polygon } from 'react-native-maps';

import { listAlerts } from '@/lib/api/generated';

import { chooseDestination, findColumn, OAK_PARK } from '../destination/steps';
import { CHICAGO, renderApp, server, setUpServer } from '../support';
import { pressButton } from '../support/spotting';
import { openTab, renderWeatherStation, stubAlerts, stubForecast } from '../weather/steps';

setUpServer({ omittedSamples: ['incidents', 'radar'] });

test('rates -2 °C with 1 mm of precipitation Poor, and lists icy risk', async () => {
  await stubForecast({ tempC: -2, precip3hMm: 1 });
  await renderApp();

  await openTab('Forecast');

  expect(await screen.findByRole('heading', { name: 'Poor' })).toBeOnTheScreen();
  expect(screen.getByText('Low of 28° · Icy risk')).toBeOnTheScreen();
});

test('shows weather and incident counts for Here and a destination chosen in Search', async () => {
  await stubForecast({ tempC: 20 });
  const reporter = await server.createUser();
  await reporter.createIncident({ type: 'accident', ...CHICAGO });
  await reporter.createIncident({ type: 'pothole', ...CHICAGO });
  await reporter.createIncident({ type: 'debris', ...OAK_PARK });
  await renderApp();

  await chooseDestination('Oak Park');

  const originColumn = await findColumn('Here');
  expect(await originColumn.findByText('68°')).toBeOnTheScreen();
  expect(await originColumn.findByText('2 within 3.1 mi')).toBeOnTheScreen();
  const destinationColumn = await findColumn('Destination');
  expect(await destinationColumn.findByText('68°')).toBeOnTheScreen();
  expect(await destinationColumn.findByText('1 within 3.1 mi')).toBeOnTheScreen();
});

test("shows an alert's full description and area polygon", async () => {
  await stubAlerts({
    event: 'Ice Storm Warning',
    description: '* WHAT...Heavy\nicing.\n\n* IMPACTS...Roads may\nclose.',
  });
  const { data } = await listAlerts({ client: server.client, query: CHICAGO, throwOnError: true });
  const expectedRing = data.alerts[0].area!.coordinates[0][0].map(([longitude, latitude]) => ({ latitude, longitude }));
  await renderWeatherStation();

  await pressButton(/^Ice Storm Warning/);

  expect(await screen.findByText('Heavy icing.')).toBeOnTheScreen();
  expect(screen.getByText('Roads may close.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.UNSAFE_getByType(Polygon).props.coordinates).toEqual(expectedRing));
});
