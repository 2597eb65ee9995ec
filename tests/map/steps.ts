import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import type { IncidentList, IncidentSummary } from '@/lib/api/generated';
import type { Coordinate } from '@/lib/geo';

import { server } from '../support';

export function stubIncidents(incidents: IncidentSummary[], fields: Partial<IncidentList> = {}) {
  const json = { incidents, totalCount: incidents.length, isProviderDataStale: false, ...fields };
  server.proxy.stubRoute('GET /incidents', { json });
}

export async function toggleLayer(name: RegExp) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Waits until the native map has been told to move to `center`. */
export async function waitForCameraMove({ lat, lng }: Coordinate, fields: object = {}) {
  const { setCamera, animateCamera } = jest.mocked(MapView.prototype);
  const center = { latitude: expect.closeTo(lat, 4), longitude: expect.closeTo(lng, 4) };
  await waitFor(() => {
    const cameras = [...setCamera.mock.calls, ...animateCamera.mock.calls].map(([camera]) => camera);
    expect(cameras).toContainEqual(expect.objectContaining({ center, ...fields }));
  });
}

export async function waitUntilStored(text: string) {
  await waitFor(async () => {
    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedItems)).toContain(text);
  });
}
