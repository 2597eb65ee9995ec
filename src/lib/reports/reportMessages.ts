import { router } from 'expo-router';

import { describeFailure } from '@/lib/api/errorMessages';
import { formatClockTime } from '@/lib/formatting';
import { playSuccessHaptic } from '@/lib/haptics';
import { openSignIn } from '@/lib/navigation';
import { useSessionStore } from '@/lib/stores/session';
import { showToast, type ToastContent } from '@/lib/toast';

import { MAX_ATTEMPTS, type PendingReport } from './pendingReport';
import type { SendResult } from './sendReport';

/** Says why `report` has not been posted. */
export function describePendingReport({ status, lastFailure, nextAttemptAtMs }: PendingReport): string {
  if (status === 'failed') {
    return `Failed after ${MAX_ATTEMPTS} tries`;
  }
  if (status === 'rejected' && lastFailure) {
    return describeFailure(lastFailure);
  }
  if (lastFailure?.code === 'rate_limited') {
    return `Limit reached, will send at ${formatClockTime(nextAttemptAtMs)}`;
  }
  return 'Will send when online';
}

function createUnsentToast(report: PendingReport): ToastContent {
  if (report.status !== 'queued') {
    const action = { label: 'Review', onPress: () => router.navigate('/profile') };
    return { message: 'Report not posted', detail: describePendingReport(report), tone: 'poor', action };
  }
  if (useSessionStore.getState().expiredUserId !== null) {
    const action = { label: 'Sign in', onPress: openSignIn };
    return { message: 'Report saved', detail: 'Sign in again to send it', tone: 'caution', action };
  }
  if (report.lastFailure?.code === 'rate_limited') {
    return { message: 'Report saved', detail: describePendingReport(report), tone: 'caution' };
  }
  return { message: 'Report saved, will send when online', tone: 'caution', icon: 'cloud-upload-outline' };
}

export function announceSendResult(result: SendResult): void {
  if (result.isPosted) {
    playSuccessHaptic();
    showToast({ message: 'Report posted', detail: 'Drivers nearby can see it now' });
  } else {
    showToast(createUnsentToast(result.report));
  }
}
