import * as z from 'zod';

import { failureCodeSchema, type ApiFailure } from '@/lib/api/errors';
import { zReportType } from '@/lib/api/generated/zod.gen';

export const MAX_ATTEMPTS = 5;
const INITIAL_BACKOFF_MS = 5000;
const BACKOFF_FACTOR = 3;
const DEFAULT_RETRY_AFTER_MS = 60_000;

const reportDraftSchema = z.object({
  type: zReportType,
  lat: z.number(),
  lng: z.number(),
  note: z.string().optional(),
  /** The device position at Submit. */
  deviceLat: z.number(),
  deviceLng: z.number(),
  isMarkerMoved: z.boolean(),
});

export const pendingReportSchema = z.object({
  /** The idempotency key. */
  localId: z.string(),
  /** The only account that may send the report. */
  userId: z.string(),
  payload: reportDraftSchema,
  createdAtMs: z.number(),
  attempts: z.number(),
  nextAttemptAtMs: z.number(),
  /** A `failed` report has used its attempts and can be retried; a `rejected` one was refused for good. */
  status: z.enum(['queued', 'failed', 'rejected']),
  lastFailure: z
    .object({
      // A code that a later release drops must not make the stored queue unreadable.
      code: failureCodeSchema.catch('invalid_response'),
      retryAfterMs: z.number().optional(),
      existingId: z.string().optional(),
    })
    .optional(),
});

export type ReportDraft = z.infer<typeof reportDraftSchema>;
export type PendingReport = z.infer<typeof pendingReportSchema>;

/** Returns `report` after a send that ended in `failure` at `nowMs`. */
export function applyFailure(report: PendingReport, failure: ApiFailure, nowMs: number): PendingReport {
  const unsentReport = { ...report, lastFailure: failure };
  if (failure.code === 'unauthorized') {
    return unsentReport;
  }
  if (failure.code === 'rate_limited') {
    return { ...unsentReport, nextAttemptAtMs: nowMs + (failure.retryAfterMs ?? DEFAULT_RETRY_AFTER_MS) };
  }
  // An answer that is not the server's, such as a captive portal's page, counts as a network error.
  if (!failure.isTransient && failure.code !== 'invalid_response') {
    return { ...unsentReport, status: 'rejected' };
  }

  const attempts = report.attempts + 1;
  const backoffMs = INITIAL_BACKOFF_MS * BACKOFF_FACTOR ** report.attempts;
  const status = attempts < MAX_ATTEMPTS ? 'queued' : 'failed';
  return { ...unsentReport, attempts, status, nextAttemptAtMs: nowMs + backoffMs };
}

/** Returns the queued report that is due first, so that one report's backoff never delays another. */
export function findNextReport(reports: PendingReport[]): PendingReport | undefined {
  const queuedReports = reports.filter((report) => report.status === 'queued');
  return queuedReports.sort((first, second) => first.nextAttemptAtMs - second.nextAttemptAtMs)[0];
}
