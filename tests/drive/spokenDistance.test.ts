import { formatSpokenDistance } from '@/lib/drive/spokenDistance';

test.each([
  [16, 'metric', '50 meters'],
  [440, 'metric', '450 meters'],
  [980, 'metric', '1 kilometer'],
  [1230, 'metric', '1.2 kilometers'],
  [150, 'imperial', '500 feet'],
  [400, 'imperial', 'a quarter mile'],
  [850, 'imperial', 'half a mile'],
  [1600, 'imperial', '1 mile'],
] as const)('%d m in %s units is spoken as "%s"', (distanceM, units, expected) => {
  expect(formatSpokenDistance(distanceM, units)).toBe(expected);
});
