import { addSeconds } from 'date-fns';

import { offsetCoordinate } from '@/lib/geo';
import { checkMarker, getCurrentStatus, isEditWindowOpen } from '@/lib/reports/rules';
import { countCharacters, parseSignInCode, validateDisplayName, validateEmail, validateNote } from '@/lib/validation';

const TIME = '2027-01-09T12:00:00Z';

test.each([
  [999, false, 'valid'],
  [1001, false, 'needs_confirmation'],
  [4999, true, 'valid'],
  [5001, true, 'too_far'],
  [5001, false, 'too_far'],
])('a marker %i m away across longitude 180 with isMoved %s is %s', (distanceM, isMoved, expectedStatus) => {
  const device = { lat: -16.8, lng: 179.999 };

  expect(checkMarker({ ...offsetCoordinate(device, 90, distanceM), isMoved, isApproximate: false }, device)).toBe(
    expectedStatus,
  );
});

test.each([
  [600, true],
  [601, false],
])('%i s after posting, the edit window being open is %s', (ageS, isExpectedOpen) => {
  expect(isEditWindowOpen({ createdAt: TIME }, addSeconds(TIME, ageS))).toBe(isExpectedOpen);
});

test.each([
  [-1, 'active'],
  [0, 'expired'],
])('%i s after its expiry, a cached active incident is %s', (offsetS, expectedStatus) => {
  expect(getCurrentStatus({ status: 'active', expiresAt: TIME }, addSeconds(TIME, offsetS))).toBe(expectedStatus);
});

test.each([
  ['  abc\n', 3],
  ['e\u0301', 1],
  ['🇺🇸👨‍👩‍👧', 2],
])('%j counts as %i characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test('a note may have line breaks', () => {
  expect(validateNote('Left lane\r\nNorthbound')).toBeUndefined();
});

test.each([
  ['a NUL', 'a\0b'],
  ['more than 5,000 bytes', `a${'\u0301'.repeat(3000)}`],
])('a note with %s is invalid', (_description, note) => {
  expect(validateNote(note)).toBeDefined();
});

test.each(['Ana', 'a'.repeat(24), ' Zoë  Müller ', '東京太郎', 'Snow ❄️'])('%j is a valid display name', (name) => {
  expect(validateDisplayName(name)).toBeUndefined();
});

test.each(['Al', ' A ', 'a'.repeat(25), 'Night\u200bShift', 'Night\nShift'])('%j is not a display name', (name) => {
  expect(validateDisplayName(name)).toBeDefined();
});

test.each([' Driver@Example.com ', "o'neil+maps@example.co.uk"])('%j is a valid e-mail address', (email) => {
  expect(validateEmail(email)).toBeUndefined();
});

test('a code typed in full-width digits is read as ASCII', () => {
  expect(parseSignInCode('１２３-４５６')).toBe('123456');
});
