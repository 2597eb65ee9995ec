import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useSessionStore } from '@/lib/stores/session';

import type { ReportDraft } from './pendingReport';
import { submitReport, type SendResult } from './sendReport';

/**
 * Returns a function that queues a draft and makes its first attempt. It needs a current or an expired session.
 * Pass its result to `announceSendResult` to tell the user.
 */
export function useSubmitReport(): (draft: ReportDraft) => Promise<SendResult> {
  const queryClient = useQueryClient();
  return useCallback(
    (draft) => {
      const { session, expiredUserId } = useSessionStore.getState();
      const userId = session?.userId ?? expiredUserId;
      if (userId === null) {
        throw new Error('a report was submitted without a current or an expired session');
      }
      return submitReport(queryClient, userId, draft);
    },
    [queryClient],
  );
}
