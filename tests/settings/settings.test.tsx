import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp, setUpServer } from '../support';
import { pressButton } from '../support/spotting';
import { openTab, stubForecast } from '../weather/steps';

setUpServer({ omittedSamples: ['incidents', 'radar'] });

async function chooseMetricUnits() {
  await userEvent.press(await screen.findByRole('radio', { name: /Metric/ }));
}

test('applies the chosen units to other screens', async () => {
  await stubForecast({ tempC: 10 });
  await renderApp({ path: '/settings' });

  await chooseMetricUnits();
  await openTab('Forecast');

  expect(await screen.findByText('Low of 10°')).toBeOnTheScreen();
});

test('keeps the units across a restart', async () => {
  const app = await renderApp({ path: '/settings' });
  await chooseMetricUnits();

  await app.restart({ path: '/settings' });

  expect(await screen.findByRole('radio', { name: /Metric/ })).toBeChecked();
});

test('starts the map with the default layers', async () => {
  const app = await renderApp({ path: '/settings' });
  await userEvent.press(await screen.findByRole('switch', { name: /^Traffic/ }));

  await app.restart();

  expect(await screen.findByRole('checkbox', { name: 'Traffic' })).not.toBeChecked();
});

test('removes cached weather on Clear cached data', async () => {
  const app = await renderApp({ path: '/forecast' });
  await waitFor(async () => expect(await AsyncStorage.getItem('ambermile.queryCache')).toContain('"Chicago"'));
  await app.setOnline(false);
  await openTab('Settings');

  await pressButton(/^Clear cached data/);
  await pressButton('Clear');
  await screen.findByText('Cached data cleared');
  await openTab('Forecast');

  expect(await screen.findByText("You're offline. It will load when you reconnect.")).toBeOnTheScreen();
});

test('credits the gazetteer and its licence', async () => {
  await renderApp({ path: '/settings' });

  await pressButton('Data credits');

  expect(await screen.findByText('GeoNames, CC BY 4.0')).toBeOnTheScreen();
});
