import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';
import { UrlTile } from 'react-native-maps';

import { CHICAGO, countMarkers, LONDON, panMap, renderApp, server, setUpServer } from '../support';
import { pressButton } from '../support/spotting';
import { toggleLayer, waitForCameraMove } from './steps';

setUpServer({ omittedSamples: ['incidents', 'radar'] });

function stubRadarFrames(...agesInMinutes: number[]) {
  const frames = agesInMinutes.map((age) => ({
    id: `age-${age}`,
    observedAt: subMinutes(Date.now(), age).toISOString(),
  }));
  server.proxy.stubRoute('GET /radar/frames', { json: { frames, attribution: 'Test radar' } });
}

async function renderWithLayer(name: RegExp) {
  await renderApp();
  await waitForCameraMove(CHICAGO);
  await toggleLayer(name);
}

function getVisibleTileUrls() {
  return screen.UNSAFE_queryAllByType(UrlTile).flatMap(({ props }) => (props.opacity ? [props.urlTemplate] : []));
}

describe('radar', () => {
  test('plays from the newest frame through the loop', async () => {
    stubRadarFrames(12, 2);
    const renderTile = jest.spyOn(UrlTile.prototype, 'render');
    const shownUrls = new Set<string>();
    renderTile.mockImplementation(function (this: InstanceType<typeof UrlTile>) {
      if (this.props.opacity) shownUrls.add(this.props.urlTemplate);
      return <></>;
    });

    await renderWithLayer(/Radar/);

    await waitFor(() => expect(shownUrls.size).toBe(2));
    renderTile.mockRestore();
    expect([...shownUrls]).toEqual(
      ['age-2', 'age-12'].map((id) => `${server.proxy.url}/radar/tiles/${id}/{z}/{x}/{y}`),
    );
  });

  test('the scrubber selects a frame and pauses the loop', async () => {
    stubRadarFrames(12, 2);
    await renderWithLayer(/Radar/);

    fireEvent(await screen.findByLabelText('Radar time'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(getVisibleTileUrls()).toEqual([expect.stringContaining('age-12')]);
    expect(screen.getByRole('button', { name: 'Play radar' })).toBeOnTheScreen();
  });

  test('Pause stops the loop', async () => {
    stubRadarFrames(12, 2);
    await renderWithLayer(/Radar/);

    await pressButton('Pause radar');

    expect(screen.getByRole('button', { name: 'Play radar' })).toBeOnTheScreen();
  });

  test.each([
    [17, /^Updated 1\d min ago · Test radar/],
    [21, /^Out of date: 2\d min ago/],
  ])('a newest frame that is %d minutes old is captioned %s', async (age, expectedCaption) => {
    stubRadarFrames(age);

    await renderWithLayer(/Radar/);

    expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
  });

  test('says so when the server has no radar', async () => {
    await renderWithLayer(/Radar/);

    expect(await screen.findByText('Radar unavailable')).toBeOnTheScreen();
  });

  test('the toggle survives a trip abroad', async () => {
    await renderWithLayer(/Radar/);

    await panMap(LONDON);
    await screen.findByRole('checkbox', { name: 'Radar · US only', checked: false, disabled: true });
    await panMap(CHICAGO);

    expect(await screen.findByRole('checkbox', { name: 'Radar' })).toBeChecked();
  });
});

describe('road conditions', () => {
  test('labels the cells that have a hazard', async () => {
    await server.callDevRoute('PUT', '/dev/weather', { visibilityM: 300 });

    await renderWithLayer(/Road Conditions/);

    await waitFor(() => expect(countMarkers(/Foggy/)).toBeGreaterThan(0));
  });

  test.each([
    [{}, 'Nothing expected for 3 hours'],
    [{ runAgeHours: 20 }, 'No current forecast'],
    [{ isAvailable: false }, 'Road Conditions unavailable'],
  ])('the forecast %j reads "%s"', async (forecast, expectedTitle) => {
    await server.callDevRoute('PUT', '/dev/weather', forecast);

    await renderWithLayer(/Road Conditions/);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('asks to zoom in below zoom 8', async () => {
    await renderWithLayer(/Road Conditions/);

    await panMap(CHICAGO, 7.9);

    expect(await screen.findByText('Zoom in to see road conditions')).toBeOnTheScreen();
  });
});

describe('weather pill', () => {
  test('shows the temperature and rating at the map centre', async () => {
    await server.callDevRoute('PUT', '/dev/weather', { windMs: 20 });
    await server.callDevRoute('PUT', '/dev/alerts', { alerts: [] });

    await renderApp();

    expect(await screen.findByLabelText(/^Weather: \d+°, Poor$/)).toBeOnTheScreen();
  });

  test('shows a severe alert in place of a Good rating', async () => {
    await server.callDevRoute('PUT', '/dev/weather', {});
    await server.callDevRoute('PUT', '/dev/alerts', { alerts: [{ event: 'Tornado Warning', severity: 'extreme' }] });

    await renderApp();

    expect(await screen.findByLabelText(/^Weather: \d+°, Tornado Warning$/)).not.toHaveTextContent(/Good/);
  });
});
