import { screen, userEvent, within } from '@testing-library/react-native';

import type { RouteSummary } from '@/lib/api/generated';

import { server } from '../support';
import { pressButton } from '../support/spotting';

export const OAK_PARK = { lat: 41.885, lng: -87.7845 };

export async function searchFor(text: string) {
  await pressButton(/^Search|^Where to/);
  await userEvent.paste(await screen.findByLabelText('Town or city'), text);
}

export async function chooseDestination(name = 'Oak Park') {
  await searchFor(name);
  await pressButton(new RegExp(`^${name}, Illinois`));
}

/** Answers `GET /route` with an empty route that has `fields`. */
export function stubRouteSummary(fields: Partial<RouteSummary>) {
  const json: RouteSummary = {
    distanceM: 10_700,
    originIncidentCount: 0,
    destinationIncidentCount: 0,
    incidents: [],
    totalCount: 0,
    isProviderDataStale: false,
    slowSegments: [],
    assumedSpeedMs: 22.2,
    departures: [],
    ...fields,
  };
  server.proxy.stubRoute('GET /route', { json });
}

/** Returns queries for one column of the Destination panel. */
export async function findColumn(label: string) {
  return within(await screen.findByLabelText(label));
}
