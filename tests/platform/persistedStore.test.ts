import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { createPersistedStore, restorePersistedStores } from '@/lib/stores/createPersistedStore';

const useCounterStore = createPersistedStore<{ count: number; isVisible: boolean }>(
  { name: 'counter', version: 2, schema: z.object({ count: z.number() }), migrate: () => ({ count: 7 }) },
  () => ({ count: 0, isVisible: false }),
);

async function restoreCount(storedValue: string) {
  await AsyncStorage.setItem('ambermile.counter', storedValue);
  await restorePersistedStores();
  return useCounterStore.getState().count;
}

test("stores the schema's fields with the format version", async () => {
  await useCounterStore.setState({ count: 3, isVisible: true });

  expect(await AsyncStorage.getItem('ambermile.counter')).toBe('{"state":{"count":3},"version":2}');
});

test('migrates a value of an earlier version', async () => {
  expect(await restoreCount('{"state":{},"version":1}')).toBe(7);
});

test.each(['{"state":{"cou', '{"state":{"count":"three"},"version":2}'])(
  'ignores the stored value %s',
  async (value) => {
    expect(await restoreCount(value)).toBe(0);
  },
);
