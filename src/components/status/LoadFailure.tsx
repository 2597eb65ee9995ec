import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';
import type { LoadStatus } from '@/lib/queries/remoteData';

interface LoadFailureProps {
  title: string;
  status: LoadStatus;
  onRetry: () => void;
}

/** Explains why there is nothing to show, not even from the cache. */
export function LoadFailure({ title, status, onRetry }: LoadFailureProps): ReactElement {
  if (status === 'offline') {
    return (
      <EmptyState icon="cloud-off-outline" title={title} message="You're offline. It will load when you reconnect." />
    );
  }
  const message =
    status === 'unavailable'
      ? "We aren't receiving weather data right now. Try again in a few minutes."
      : "We couldn't load it. Check your connection and try again.";
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
