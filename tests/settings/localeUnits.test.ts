import { getLocales, type Locale } from 'expo-localization';

import { getLocaleUnits } from '@/lib/stores/settings';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{}]) }));

test.each<[Partial<Locale>, string]>([
  [{ measurementSystem: 'us', regionCode: 'US' }, 'imperial'],
  [{ measurementSystem: 'metric', regionCode: 'US' }, 'metric'],
  [{ measurementSystem: 'uk', regionCode: 'GB' }, 'metric'],
  [{ measurementSystem: null, regionCode: 'US' }, 'imperial'],
  [{ measurementSystem: null, regionCode: 'DE' }, 'metric'],
])('defaults the locale %j to %s units', (locale, expected) => {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);

  expect(getLocaleUnits()).toBe(expected);
});
