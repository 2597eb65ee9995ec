import { useMemo } from 'react';
import * as z from 'zod';

import type { ReportType } from '@/lib/api/generated';
import type { Coordinate } from '@/lib/geo';
import { pendingReportSchema, type PendingReport } from '@/lib/reports/pendingReport';

import { createPersistedStore } from './createPersistedStore';
import { useSession, useSessionStore } from './session';

interface ReportQueueState {
  /** Every account's unsent reports, oldest first. */
  reports: PendingReport[];
  /** The `localId` of each request in flight. It is not stored, so a restart sends those reports again. */
  sendingIds: string[];
}

export interface PendingMarker extends Coordinate {
  localId: string;
  type: ReportType;
}

export const useReportQueueStore = createPersistedStore<ReportQueueState>(
  { name: 'reportQueue', version: 1, schema: z.object({ reports: z.array(pendingReportSchema) }) },
  () => ({ reports: [], sendingIds: [] }),
);

export function updateReport(localId: string, changes: Partial<PendingReport>): void {
  useReportQueueStore.setState(({ reports }) => ({
    reports: reports.map((report) => (report.localId === localId ? { ...report, ...changes } : report)),
  }));
}

export function removeReports(shouldRemove: (report: PendingReport) => boolean): void {
  useReportQueueStore.setState(({ reports }) => ({ reports: reports.filter((report) => !shouldRemove(report)) }));
}

export function removeReport(localId: string): void {
  removeReports((report) => report.localId === localId);
}

/** Gives a failed report a new set of attempts. */
export function retryReport(localId: string): void {
  updateReport(localId, { status: 'queued', attempts: 0, nextAttemptAtMs: 0, lastFailure: undefined });
}

/** Sign out discards an account's reports, so one that is stored without a session outlived its session. */
export function restoreExpiredSession(): void {
  const report = useReportQueueStore.getState().reports.at(-1);
  if (report && !useSessionStore.getState().session) {
    useSessionStore.setState({ expiredUserId: report.userId });
  }
}

/** Counts the reports that wait for the user: failed ones, refused ones, and those of an expired session. */
export function useBlockedReportCount(): number {
  const { session, expiredUserId } = useSessionStore();
  const isBlocked = ({ userId, status }: PendingReport): boolean =>
    userId === expiredUserId || (userId === session?.userId && status !== 'queued');
  return useReportQueueStore((state) => state.reports.filter(isBlocked).length);
}

/** Returns the signed-in account's unsent reports. */
export function usePendingReports(): PendingReport[] {
  const userId = useSession()?.userId;
  const reports = useReportQueueStore((state) => state.reports);
  return useMemo(() => reports.filter((report) => report.userId === userId), [reports, userId]);
}

/** Returns a marker for each report that is still going to be sent. */
export function usePendingMarkers(): PendingMarker[] {
  const reports = usePendingReports();
  return useMemo(
    () =>
      reports
        .filter((report) => report.status === 'queued')
        .map(({ localId, payload: { type, lat, lng } }) => ({ localId, type, lat, lng })),
    [reports],
  );
}
