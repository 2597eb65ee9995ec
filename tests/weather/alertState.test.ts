import { describeAlertPeriod, findOverridingAlert, getAlertState } from '@/lib/weather/alerts';

import { createAlert, createLocalTime } from './fixtures';

const EMPTY_LIST = { isCovered: true, alerts: [], updatedAt: null, attribution: null };

test.each([
  ['current', 'none'],
  ['loading', 'loading'],
  ['stale', 'loading'],
  ['offline', 'offline'],
  ['failed', 'failed'],
  ['unavailable', 'unavailable'],
] as const)('gives an empty list with status %s the state %s', (status, expected) => {
  expect(getAlertState({ data: EMPTY_LIST, status })).toBe(expected);
});

test('keeps cached alerts active after a failed refresh', () => {
  expect(getAlertState({ data: { ...EMPTY_LIST, alerts: [createAlert()] }, status: 'failed' })).toBe('active');
});

test.each(['extreme', 'severe'] as const)('lets an alert of severity %s override the rating', (severity) => {
  const alert = createAlert({ severity });

  expect(findOverridingAlert([alert])).toBe(alert);
});

test('does not let a moderate alert override the rating', () => {
  expect(findOverridingAlert([createAlert({ severity: 'moderate' })])).toBeUndefined();
});

test('gives the start time of an alert that has not started', () => {
  const alert = createAlert({ start: createLocalTime(10) });

  expect(describeAlertPeriod(alert, new Date(createLocalTime(8)))).toMatch(/^from 10:00/);
});
