import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

export const CACHE_KEY = 'ambermile.queryCache';

export function waitUntilCacheContains(text: string) {
  return waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain(text));
}

export async function backdateStoredAnswers(time: Date) {
  const cache = (await AsyncStorage.getItem(CACHE_KEY)) ?? '';
  await AsyncStorage.setItem(CACHE_KEY, cache.replace(/(?<="dataUpdatedAt":)\d+/g, String(time.getTime())));
}
