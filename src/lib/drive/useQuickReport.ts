import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { ReportType } from '@/lib/api/generated';
import type { Coordinate } from '@/lib/geo';
import type { ReportDraft } from '@/lib/reports/pendingReport';
import { announceSendResult } from '@/lib/reports/reportMessages';
import { useSubmitReport } from '@/lib/reports/useSubmitReport';
import { removeReport } from '@/lib/stores/reportQueue';

export const UNDO_DURATION_MS = 5000;

interface QuickReport {
  /** The report that can still be undone. */
  draft: ReportDraft | null;
  schedule: (type: ReportType, position: Coordinate) => void;
  undo: () => void;
}

/** Holds a report for `UNDO_DURATION_MS` and then queues it. Leaving the screen or the app queues it at once. */
export function useQuickReport(onDuplicate: (existingId: string, type: ReportType) => void): QuickReport {
  const submitReport = useSubmitReport();
  const [draft, setDraft] = useState<ReportDraft | null>(null);
  // The timer can fire between a press of Undo and the next render.
  const draftRef = useRef(draft);

  function holdDraft(newDraft: ReportDraft | null): void {
    draftRef.current = newDraft;
    setDraft(newDraft);
  }

  const sendDraft = useEffectEvent(async ({ isScreenClosed = false } = {}) => {
    const heldDraft = draftRef.current;
    if (!heldDraft) return;
    holdDraft(null);
    const result = await submitReport(heldDraft);
    if (result.isPosted || isScreenClosed || !result.report.lastFailure?.existingId) return announceSendResult(result);
    removeReport(result.report.localId);
    onDuplicate(result.report.lastFailure.existingId, heldDraft.type);
  });

  useEffect(() => {
    if (!draft) return;
    const timer = setTimeout(() => void sendDraft(), UNDO_DURATION_MS);
    const subscription = AppState.addEventListener('change', (state) => state === 'background' && void sendDraft());
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [draft]);

  useEffect(() => () => void sendDraft({ isScreenClosed: true }), []);

  return {
    draft,
    schedule: (type, { lat, lng }) =>
      holdDraft({ type, lat, lng, deviceLat: lat, deviceLng: lng, isMarkerMoved: false }),
    undo: () => holdDraft(null),
  };
}
