import type { IncidentSummary } from '@/lib/api/generated';
import { advanceDrive, INITIAL_DRIVE_STATE } from '@/lib/drive/driveState';
import { updateMotion, type Motion } from '@/lib/drive/motion';
import { findWeatherWarnings, type NearbyWeather } from '@/lib/drive/weatherWarnings';

import { createDriveTrack } from '../../dev/fakes/driveTrack';
import type { FakePosition } from '../../dev/fakes/FakeLocation';
import { createIncident, createRoadCell, getPoint } from '../map/fixtures';
import { createAlert, createSnapshot } from '../weather/fixtures';

const NORTHBOUND_TRACK = createDriveTrack([getPoint(0), getPoint(3000)], 20);
const NORTHERN_AREA = { south: getPoint(1000).lat, north: 43, west: -88, east: -87 };

/** Replays `track` at one position a second, and returns what was said and passed. */
function replayTrack(track: FakePosition[], incidents: IncidentSummary[], weather: Partial<NearbyWeather> = {}) {
  const result = { utterances: [] as string[], passedIncidents: [] as IncidentSummary[] };
  let state = INITIAL_DRIVE_STATE;
  let motion: Motion | null = null;
  for (const [index, position] of track.entries()) {
    motion = updateMotion(motion, {
      timestampMs: index * 1000,
      accuracyM: 5,
      headingDeg: null,
      speedMps: null,
      ...position,
    });
    if (!motion) continue;
    const warnings = findWeatherWarnings(motion, { alerts: [], cells: [], forecast: undefined, ...weather });
    const step = advanceDrive(state, { motion, incidents, warnings, units: 'metric' });
    state = step.state;
    result.utterances.push(...step.utterances);
    result.passedIncidents.push(...step.passedIncidents);
  }
  return result;
}

describe('incidents', () => {
  test.each([
    [10, '300 meters'],
    [30, '900 meters'],
  ])('at %d m/s an incident is announced once, %s before it', (speedMps, expectedDistance) => {
    const track = createDriveTrack([getPoint(0), getPoint(3000)], speedMps);

    expect(replayTrack(track, [createIncident(getPoint(2000))]).utterances).toEqual([
      `Accident ahead in ${expectedDistance}.`,
    ]);
  });

  test.each([
    ['behind', getPoint(-100)],
    ['on a parallel road', getPoint(1500, 200)],
  ])('an incident %s is never announced', (_name, point) => {
    expect(replayTrack(NORTHBOUND_TRACK, [createIncident(point)]).utterances).toEqual([]);
  });

  test('an incident round a corner is announced after the turn', () => {
    const track = createDriveTrack([getPoint(0), getPoint(1000), getPoint(1000, 1000)], 20);

    expect(replayTrack(track, [createIncident(getPoint(1000, 300))]).utterances).toEqual([
      'Accident ahead in 300 meters.',
    ]);
  });

  test('copies of one work zone are announced together', () => {
    const workZones = [1, 2, 3].map(() => createIncident({ type: 'construction', ...getPoint(2000) }));

    expect(replayTrack(NORTHBOUND_TRACK, workZones).utterances).toHaveLength(1);
  });

  test('the heading and speed are derived when the device reports neither', () => {
    const track = NORTHBOUND_TRACK.map(({ lat, lng }) => ({ lat, lng }));

    expect(replayTrack(track, [createIncident(getPoint(2000))]).utterances).toEqual(['Accident ahead in 600 meters.']);
  });

  test('a parked vehicle announces nothing, whatever heading its positions claim', () => {
    const track = [0, 12, -8, 15].map((northM) => ({ ...getPoint(northM), headingDeg: 0, speedMps: 0.8 }));

    expect(replayTrack(track, [createIncident(getPoint(100))]).utterances).toEqual([]);
  });

  test('an inaccurate position is ignored', () => {
    const outlier = { ...getPoint(0, 900), headingDeg: 0, speedMps: 20, accuracyM: 1200 };

    expect(replayTrack([NORTHBOUND_TRACK[0], outlier], [createIncident(getPoint(200, 900))]).utterances).toEqual([]);
  });

  test('an incident on the way is passed once', () => {
    const incident = createIncident(getPoint(2000));

    expect(replayTrack(NORTHBOUND_TRACK, [incident]).passedIncidents).toEqual([incident]);
  });

  test('an incident is not passed when the vehicle turns off before it', () => {
    const track = createDriveTrack([getPoint(0), getPoint(1800), getPoint(1800, 1000)], 20);

    expect(replayTrack(track, [createIncident(getPoint(2000))]).passedIncidents).toEqual([]);
  });
});

describe('weather', () => {
  const { west, south, east, north } = NORTHERN_AREA;
  const cells = [createRoadCell({ bbox: [west, south, east, north], conditions: ['icy'] })];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const alerts = [createAlert({ event: 'Flood Warning', area: { type: 'MultiPolygon', coordinates: [[ring]] } })];

  test('entering a road-condition cell is announced once', () => {
    expect(replayTrack(NORTHBOUND_TRACK, [], { cells }).utterances).toEqual(['Roads may be icy.']);
  });

  test("entering an alert's area is announced once", () => {
    expect(replayTrack(NORTHBOUND_TRACK, [], { alerts }).utterances).toEqual(['Flood Warning for this area.']);
  });

  test('nothing is announced before the cell or the area', () => {
    expect(replayTrack(NORTHBOUND_TRACK.slice(0, 40), [], { cells, alerts }).utterances).toEqual([]);
  });

  test('a road that weaves along the edge of a cell does not repeat its warning', () => {
    const track = createDriveTrack(
      [900, 1100, 900, 1100].map((northM, index) => getPoint(northM, index * 300)),
      20,
    );

    expect(replayTrack(track, [], { cells }).utterances).toHaveLength(1);
  });

  test.each([
    ['poor', [expect.stringContaining('Driving weather is poor.')]],
    ['caution', []],
  ] as const)('a %s rating is announced as %j', (rating, expectedUtterances) => {
    const forecast = createSnapshot(rating).drivingForecast;

    expect(replayTrack(NORTHBOUND_TRACK, [], { forecast }).utterances).toEqual(expectedUtterances);
  });
});
