import { applyFailure, findNextReport, type PendingReport } from '@/lib/reports/pendingReport';

const NOW_MS = 1_000_000;
const REPORT: PendingReport = {
  localId: 'first',
  userId: 'user',
  payload: { type: 'pothole', lat: 0, lng: 0, deviceLat: 0, deviceLng: 0, isMarkerMoved: false },
  createdAtMs: NOW_MS,
  attempts: 0,
  nextAttemptAtMs: 0,
  status: 'queued',
};
const TIMEOUT = { code: 'timeout', isTransient: true } as const;

test.each([
  [0, 5],
  [1, 15],
  [2, 45],
  [3, 135],
])('after %i earlier attempts, a transient failure backs off for %i s', (attempts, backoffS) => {
  expect(applyFailure({ ...REPORT, attempts }, TIMEOUT, NOW_MS)).toMatchObject({
    status: 'queued',
    nextAttemptAtMs: NOW_MS + backoffS * 1000,
  });
});

test('the fifth transient failure fails the report', () => {
  expect(applyFailure({ ...REPORT, attempts: 4 }, TIMEOUT, NOW_MS).status).toBe('failed');
});

test("a captive portal's answer is retried", () => {
  const failure = { code: 'invalid_response', isTransient: false } as const;

  expect(applyFailure(REPORT, failure, NOW_MS)).toMatchObject({ status: 'queued', attempts: 1 });
});

test('401 uses no attempt', () => {
  const failure = { code: 'unauthorized', isTransient: false } as const;

  expect(applyFailure(REPORT, failure, NOW_MS)).toMatchObject({ status: 'queued', attempts: 0 });
});

test('429 waits for Retry-After and uses no attempt', () => {
  const failure = { code: 'rate_limited', isTransient: false, retryAfterMs: 90_000 } as const;

  expect(applyFailure(REPORT, failure, NOW_MS)).toMatchObject({ attempts: 0, nextAttemptAtMs: NOW_MS + 90_000 });
});

test.each(['duplicate_incident', 'location_out_of_range', 'report_expired'] as const)('%s is final', (code) => {
  expect(applyFailure(REPORT, { code, isTransient: false }, NOW_MS).status).toBe('rejected');
});

test('a report in backoff does not delay a later one', () => {
  const reports = [applyFailure(REPORT, TIMEOUT, NOW_MS), { ...REPORT, localId: 'second' }];

  expect(findNextReport(reports)?.localId).toBe('second');
});

test('a failed report is not sent again by itself', () => {
  expect(findNextReport([{ ...REPORT, status: 'failed' }])).toBeUndefined();
});
