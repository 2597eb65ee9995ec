import { useQueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';

import { useIsForeground } from '@/lib/hooks/useIsForeground';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { removeReports, updateReport, usePendingReports, useReportQueueStore } from '@/lib/stores/reportQueue';
import { useSession } from '@/lib/stores/session';

import { findNextReport } from './pendingReport';
import { announceSendResult } from './reportMessages';
import { sendReport, type SendResult } from './sendReport';

/** The longest lifetime of a new report, after which the server refuses it. */
const MAX_REPORT_AGE_MS = millisecondsInDay;

function clearBackoffs(): void {
  const { reports } = useReportQueueStore.getState();
  reports
    .filter((report) => report.attempts > 0 && report.lastFailure?.code !== 'rate_limited')
    .forEach((report) => updateReport(report.localId, { nextAttemptAtMs: 0 }));
}

function isRetriedAutomatically(result: SendResult): boolean {
  return !result.isPosted && result.report.status === 'queued' && result.report.lastFailure?.code !== 'unauthorized';
}

/** Sends the signed-in account's queued reports, one at a time, while online and in the foreground. Mount it once. */
export function useReportQueueWorker(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isActive = useIsForeground() && isOnline;
  const userId = useSession()?.userId;
  const isSending = useReportQueueStore((state) => state.sendingIds.length > 0);
  const nextReport = findNextReport(usePendingReports());

  useEffect(() => {
    if (isActive) clearBackoffs();
  }, [isActive]);

  // Another account's reports are invisible to this user, who could otherwise never remove their coordinates.
  useEffect(() => {
    if (userId === undefined) return;
    removeReports((report) => report.userId !== userId && Date.now() - report.createdAtMs > MAX_REPORT_AGE_MS);
  }, [userId]);

  useEffect(() => {
    if (!isActive || isSending || !nextReport) return;
    const delayMs = Math.max(0, nextReport.nextAttemptAtMs - Date.now());
    const timer = setTimeout(async () => {
      const result = await sendReport(queryClient, nextReport);
      if (!isRetriedAutomatically(result)) announceSendResult(result);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [queryClient, isActive, isSending, nextReport]);
}
