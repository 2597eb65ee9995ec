import type { Departure, RouteIncident, RouteSummary, SlowSegment } from '@/lib/api/generated';
import { describeDeparture, findSlowestSegment } from '@/lib/destination/descriptions';
import { expireRoute } from '@/lib/destination/expiry';
import { sampleGuideLine } from '@/lib/destination/guideLine';

import { CHICAGO, LONDON } from '../../dev/fakes/positions';
import { createLocalTime, MINUTE_MS } from '../weather/fixtures';

function createDeparture(hour: number): Departure {
  return { departsAt: createLocalTime(hour), rating: 'good', isFullyCovered: true, isBest: false, worstPoint: null };
}

describe('sampleGuideLine', () => {
  test('follows the great circle north of both endpoints', () => {
    const latitudes = sampleGuideLine(CHICAGO, LONDON).map((point) => point.lat);

    expect(Math.max(...latitudes)).toBeGreaterThan(56);
  });

  test('takes the short way across longitude 180', () => {
    const points = sampleGuideLine({ lat: -17, lng: 179 }, { lat: -17, lng: -179 });

    expect(Math.min(...points.map((point) => Math.abs(point.lng)))).toBeCloseTo(179);
  });

  test('returns the point twice for a route of zero length', () => {
    const expectedPoint = { lat: expect.closeTo(CHICAGO.lat), lng: expect.closeTo(CHICAGO.lng) };

    expect(sampleGuideLine(CHICAGO, CHICAGO)).toEqual([expectedPoint, expectedPoint]);
  });
});

describe('findSlowestSegment', () => {
  const shortSlow: SlowSegment = { startM: 0, endM: 1000, congestion: 'slow', incidentCount: 1 };
  const longSlow: SlowSegment = { startM: 2000, endM: 9000, congestion: 'slow', incidentCount: 1 };
  const shortJammed: SlowSegment = { startM: 9000, endM: 9500, congestion: 'jammed', incidentCount: 1 };

  test('prefers a jammed segment to a longer slow one', () => {
    expect(findSlowestSegment([longSlow, shortJammed])).toBe(shortJammed);
  });

  test('prefers the longer of two equally congested segments', () => {
    expect(findSlowestSegment([shortSlow, longSlow])).toBe(longSlow);
  });
});

describe('describeDeparture', () => {
  test('gives the distance to a hazard that is far from any town', () => {
    const departure: Departure = {
      ...createDeparture(8),
      rating: 'poor',
      worstPoint: {
        locationName: null,
        distanceFromOriginM: 200_000,
        arrivesAt: createLocalTime(10, 30),
        hazards: ['snow'],
      },
    };

    expect(describeDeparture(departure, 'metric')).toMatch(/^Snow after 200 km, around 10:30/);
  });

  test('does not describe an unrated trip as free of hazards', () => {
    expect(describeDeparture({ ...createDeparture(8), rating: null }, 'metric')).toBe(
      'No forecast for part of the way',
    );
  });
});

describe('expireRoute', () => {
  const incident: RouteIncident = {
    ...CHICAGO,
    id: 'incident-1',
    source: 'community',
    type: 'accident',
    createdAt: createLocalTime(8),
    expiresAt: createLocalTime(9),
    confirmCount: 0,
    dismissCount: 0,
    distanceFromOriginM: 0,
  };
  const route: RouteSummary = {
    distanceM: 10_000,
    originIncidentCount: 1,
    destinationIncidentCount: 0,
    incidents: [incident],
    totalCount: 1,
    isProviderDataStale: false,
    slowSegments: [],
    assumedSpeedMs: 22.2,
    departures: [8, 9, 10].map(createDeparture),
  };
  const now = new Date(createLocalTime(9, 5));

  test('removes an expired incident from the list and the total', () => {
    expect(expireRoute(route, 10 * MINUTE_MS, now)).toMatchObject({ incidents: [], totalCount: 0 });
  });

  test('starts the departures at the current hour', () => {
    expect(expireRoute(route, 10 * MINUTE_MS, now).departures).toEqual([9, 10].map(createDeparture));
  });

  test('stops recommending a Good departure after 60 minutes', () => {
    const departures = [{ ...createDeparture(9), isBest: true }];

    expect(expireRoute({ ...route, departures }, 61 * MINUTE_MS, now).departures).toMatchObject([
      { rating: null, isBest: false },
    ]);
  });

  test('keeps a Poor departure after 60 minutes', () => {
    const departures: Departure[] = [{ ...createDeparture(9), rating: 'poor' }];

    expect(expireRoute({ ...route, departures }, 61 * MINUTE_MS, now).departures).toEqual(departures);
  });

  test('removes the last departure an hour after its time', () => {
    expect(expireRoute(route, 10 * MINUTE_MS, new Date(createLocalTime(11))).departures).toEqual([]);
  });
});
