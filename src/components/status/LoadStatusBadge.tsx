import type { ReactElement } from 'react';

import { FreshnessBadge } from '@/components/ui';
import type { LoadStatus } from '@/lib/queries/remoteData';

const BADGES = {
  current: { status: 'live', label: 'Live' },
  loading: { status: 'loading', label: 'Loading' },
  stale: { status: 'stale', label: 'Updating' },
  offline: { status: 'stale', label: 'Offline' },
  failed: { status: 'failed', label: 'Not live' },
  unavailable: { status: 'failed', label: 'Not live' },
} as const;

interface LoadStatusBadgeProps {
  status: LoadStatus;
  /** Replaces the word for `status`. */
  label?: string;
  onRefresh: () => void;
}

export function LoadStatusBadge({ status, label, onRefresh }: LoadStatusBadgeProps): ReactElement {
  const badge = BADGES[status];
  return <FreshnessBadge status={badge.status} label={label ?? badge.label} onRefresh={onRefresh} />;
}
