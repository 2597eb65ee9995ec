import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { getBoundingBoxAround } from '@/lib/geo';
import { MAX_UNUSED_QUERY_COUNT } from '@/lib/queries/persistence';
import { setViewport } from '@/lib/stores/viewport';

import { CHICAGO, panMap, renderApp, server, setUpServer, simulateNativeMap } from '../support';
import { getQueryClient, waitUntilIdle } from '../support/lifecycle';
import { waitUntilCacheContains } from './steps';

const SETUP_TIMEOUT_MS = 600_000;

setUpServer({ omittedSamples: ['radar'] });

describe('after 1,000 viewport changes that end on a full viewport', () => {
  let storedValues: string[];
  let queryCount: number;

  beforeAll(async () => {
    await server.callDevRoute('POST', '/dev/incidents', { extraCount: 700 });
    simulateNativeMap();
    await renderApp();
    await screen.findByRole('button', { name: /^Weather:/ });
    for (let index = 1; index < 1000; index += 1) {
      // `panMap` would add the map's settling delay to every change.
      const center = { lat: 35, lng: -101.2 - index * 0.008 };
      act(() => setViewport({ center, zoom: 12, bbox: getBoundingBoxAround(center, 5000) }));
      if (index % 20 === 0) await waitUntilIdle();
    }
    await panMap(CHICAGO, 10);
    await screen.findByText(/Zoom in to see all/);
    await waitUntilIdle();
    for (const { state } of getQueryClient().getQueryCache().findAll({ type: 'active' })) {
      await waitUntilCacheContains(JSON.stringify(state.data));
    }
    const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    storedValues = items.map(([, value]) => value ?? '');
    queryCount = getQueryClient().getQueryCache().getAll().length;
  }, SETUP_TIMEOUT_MS);

  test('every stored value is under 1 MB', () => {
    expect(Math.max(...storedValues.map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  });

  test('every stored value has a version', () => {
    const versions = storedValues.map((value) => JSON.parse(value)).map(({ version, buster }) => version ?? buster);

    expect(versions).not.toContain(undefined);
  });

  test('the number of answers in memory is bounded', () => {
    expect(queryCount).toBeLessThan(2 * MAX_UNUSED_QUERY_COUNT);
  });

  test('no stored value holds an earlier longitude', () => {
    expect(storedValues.join().match(/-10\d\.\d+/g)).toBeNull();
  });
});
