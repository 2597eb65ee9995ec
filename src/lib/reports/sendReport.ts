import { MutationObserver, onlineManager, type QueryClient } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import uuid from 'react-native-uuid';

import { classifyError } from '@/lib/api/errors';
import { createIncident } from '@/lib/api/generated';
import { cacheIncident } from '@/lib/queries/incidents';
import { removeReport, updateReport, useReportQueueStore } from '@/lib/stores/reportQueue';
import { useSessionStore } from '@/lib/stores/session';

import { applyFailure, type PendingReport, type ReportDraft } from './pendingReport';

/** The user watches the first attempt, so it times out sooner and leaves the report to the queue. */
const FIRST_ATTEMPT_TIMEOUT_MS = 8000;
const RETRY_TIMEOUT_MS = 20_000;

export type SendResult = { isPosted: true } | { isPosted: false; report: PendingReport };

/** Makes one attempt to post `report`, if the device is online as its author, and records the result in the queue. */
export async function sendReport(
  queryClient: QueryClient,
  report: PendingReport,
  timeoutMs = RETRY_TIMEOUT_MS,
): Promise<SendResult> {
  const { localId } = report;
  try {
    await storeAsSending(report);
    const { session } = useSessionStore.getState();
    if (!onlineManager.isOnline() || session?.userId !== report.userId) {
      return { isPosted: false, report };
    }
    const ageSeconds = Math.max(0, differenceInSeconds(Date.now(), report.createdAtMs));
    const body = { ...report.payload, localId, ageSeconds };
    // As a mutation, a failure also reaches the query client's crash reporting.
    const mutation = new MutationObserver(queryClient, {
      mutationFn: () => createIncident({ body, auth: session.token, timeout: timeoutMs, throwOnError: true }),
    });
    const { data: incident } = await mutation.mutate();
    cacheIncident(queryClient, incident, report.userId);
    removeReport(localId);
    return { isPosted: true };
  } catch (error) {
    const unsentReport = applyFailure(report, classifyError(error), Date.now());
    updateReport(localId, unsentReport);
    return { isPosted: false, report: unsentReport };
  } finally {
    useReportQueueStore.setState(({ sendingIds }) => ({ sendingIds: sendingIds.filter((id) => id !== localId) }));
  }
}

/** Resolves once `report` is in the stored queue, so that it survives if the app is killed during the request. */
async function storeAsSending(report: PendingReport): Promise<void> {
  try {
    await useReportQueueStore.setState(({ reports, sendingIds }) => ({
      reports: reports.some(({ localId }) => localId === report.localId) ? reports : [...reports, report],
      sendingIds: [...sendingIds, report.localId],
    }));
  } catch {
    // The device's storage is full. The queue in memory has the report, and sending it is the best way to keep it.
  }
}

/** Queues `draft` as a report by `userId` and makes its first attempt. */
export function submitReport(queryClient: QueryClient, userId: string, draft: ReportDraft): Promise<SendResult> {
  const report: PendingReport = {
    localId: uuid.v4(),
    userId,
    payload: draft,
    createdAtMs: Date.now(),
    attempts: 0,
    nextAttemptAtMs: 0,
    status: 'queued',
  };
  return sendReport(queryClient, report, FIRST_ATTEMPT_TIMEOUT_MS);
}
