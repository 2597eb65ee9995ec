import type { DateArg } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { getCalendars } from 'expo-localization';

/** A `Date`, an RFC 3339 string or epoch milliseconds. */
type Time = DateArg<Date>;

function is24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? false;
}

/** Formats `time` as "8:30 PM" or "20:30", by the device's clock setting. */
export function formatClockTime(time: Time): string {
  return format(time, is24HourClock() ? 'HH:mm' : 'h:mm a');
}

/** Like `formatClockTime`, but a full hour on a 12-hour clock is "9 AM". */
export function formatHour(time: Time): string {
  return formatClockTime(time).replace(':00 ', ' ');
}

/** Formats `time` as "8:30 PM" on the day of `now`, "Fri 8:30 PM" within six days of it, else "Jan 3, 8:30 PM". */
export function formatDayAndTime(time: Time, now: Time): string {
  const dayCount = Math.abs(differenceInCalendarDays(time, now));
  if (dayCount === 0) return formatClockTime(time);
  const day = dayCount < 7 ? format(time, 'EEE') : `${formatDate(time, now)},`;
  return `${day} ${formatClockTime(time)}`;
}

/** Formats `time` as "Jan 3", with the year when it differs from that of `now`. */
function formatDate(time: Time, now: Time): string {
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, y');
}

/** Formats `minuteCount` in its largest whole unit: "48 min", "3 h" or "2 days". */
export function formatDuration(minuteCount: number): string {
  if (minuteCount < minutesInHour) return `${minuteCount} min`;
  if (minuteCount < 2 * minutesInDay) return `${Math.floor(minuteCount / minutesInHour)} h`;
  return formatCount(Math.floor(minuteCount / minutesInDay), 'day');
}

/** Formats the time from `time` to `now` as "just now" or "12 min ago". A future `time` is "just now". */
export function formatAge(time: Time, now: Time): string {
  const minuteCount = differenceInMinutes(now, time);
  return minuteCount < 1 ? 'just now' : `${formatDuration(minuteCount)} ago`;
}

/** Formats `count` with its noun: "1 alert", "1,204 alerts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
