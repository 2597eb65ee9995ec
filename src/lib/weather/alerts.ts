import { isAfter } from 'date-fns/isAfter';

import { SEVERITY_STYLES } from '@/constants/alertSeverities';
import type { IconName } from '@/constants/icons';
import type { Alert, AlertList } from '@/lib/api/generated';
import { formatDayAndTime } from '@/lib/formatting';
import type { RemoteData } from '@/lib/queries/remoteData';

export type AlertState = 'active' | 'none' | 'not_covered' | 'loading' | 'offline' | 'failed' | 'unavailable';

const EVENT_ICONS: [RegExp, IconName][] = [
  [/tornado/i, 'weather-tornado'],
  [/hurricane|tropical|typhoon/i, 'weather-hurricane'],
  [/winter|snow|blizzard|\bice\b|freez|frost|cold/i, 'snowflake-alert'],
  [/thunder/i, 'weather-lightning'],
  [/flood|surge|surf|tsunami/i, 'waves'],
  [/fog|smoke|dust/i, 'weather-fog'],
  [/wind|gale/i, 'weather-windy'],
  [/heat|fire/i, 'fire'],
];

/** Returns `none` only for a current answer: an empty list from the cache proves nothing about now. */
export function getAlertState({ data, status }: Pick<RemoteData<AlertList>, 'data' | 'status'>): AlertState {
  if (data?.alerts.length) return 'active';
  if (data && !data.isCovered) return 'not_covered';
  if (status === 'current') return 'none';
  return status === 'stale' ? 'loading' : status;
}

/** Returns the alert that replaces the rating where there is room for only one of them. */
export function findOverridingAlert(alerts: Alert[]): Alert | undefined {
  return alerts.find(({ severity }) => severity === 'extreme' || severity === 'severe');
}

export function getAlertIcon({ event, severity }: Alert): IconName {
  return EVENT_ICONS.find(([pattern]) => pattern.test(event))?.[1] ?? SEVERITY_STYLES[severity].icon;
}

/** Describes `alert` as "until 12:00 PM", or as "from Fri 4:00 AM" before it starts. */
export function describeAlertPeriod({ start, end }: Alert, now: Date): string {
  return isAfter(start, now) ? `from ${formatDayAndTime(start, now)}` : `until ${formatDayAndTime(end, now)}`;
}
