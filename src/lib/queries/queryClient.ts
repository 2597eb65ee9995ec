import { focusManager, MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { classifyError, type FailureCode } from '@/lib/api/errors';
import type { Services } from '@/lib/services';

const MAX_RETRY_COUNT = 1;

/** Failures that point to a defect, unlike a weak signal or a rule that refused the request. */
const REPORTED_FAILURE_CODES: FailureCode[] = [
  'internal_error',
  'invalid_request',
  'invalid_response',
  'method_not_allowed',
  'payload_too_large',
  'service_unavailable',
];

function shouldRetry(failureCount: number, error: unknown): boolean {
  const { code, isTransient } = classifyError(error);
  return failureCount < MAX_RETRY_COUNT && isTransient && code !== 'data_unavailable';
}

/** Creates the query client, which pauses while the device is offline and polls only in the foreground. */
export function createQueryClient({ connectivity, crashReporter }: Services): QueryClient {
  onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
    return () => subscription.remove();
  });

  function reportFailure(error: unknown): void {
    if (REPORTED_FAILURE_CODES.includes(classifyError(error).code)) {
      crashReporter.captureError(error);
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportFailure }),
    mutationCache: new MutationCache({ onError: reportFailure }),
    defaultOptions: {
      // A timer would also evict the persisted answers, so `persistence.ts` evicts the others instead.
      queries: { gcTime: Infinity, retry: shouldRetry },
      // Offline, a mutation fails at once and is not replayed later. Only reports are queued.
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}
