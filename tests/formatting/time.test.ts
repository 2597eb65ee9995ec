import { subMinutes } from 'date-fns';
import { getCalendars } from 'expo-localization';

import { formatAge, formatDayAndTime, formatHour } from '@/lib/formatting';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const FRIDAY_MORNING = new Date(2027, 0, 8, 7, 42);

function set24HourClock(uses24hourClock: boolean) {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock, calendar: null, firstWeekday: null, timeZone: null }]);
}

test.each([
  [-5, 'just now'],
  [0, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [48 * 60, '2 days ago'],
])('formats an age of %d minutes as "%s"', (minuteCount, expected) => {
  expect(formatAge(subMinutes(FRIDAY_MORNING, minuteCount), FRIDAY_MORNING)).toBe(expected);
});

test.each([
  [false, '3 PM'],
  [true, '15:00'],
])('formats an hour with uses24hourClock %s as "%s"', (uses24hourClock, expected) => {
  set24HourClock(uses24hourClock);

  expect(formatHour(new Date(2027, 0, 8, 15))).toBe(expected);
});

test.each([
  ['12:00 PM', new Date(2027, 0, 8, 12)],
  ['Sat 4:00 AM', new Date(2027, 0, 9, 4)],
  ['Jan 15, 4:00 AM', new Date(2027, 0, 15, 4)],
  ['Jan 15, 2028, 4:00 AM', new Date(2028, 0, 15, 4)],
])('gives only as much of the date as is needed: %s', (expected, time) => {
  set24HourClock(false);

  expect(formatDayAndTime(time, FRIDAY_MORNING)).toBe(expected);
});
