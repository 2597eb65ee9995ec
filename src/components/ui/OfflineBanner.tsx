import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { formatAge, joinDetails } from '@/lib/formatting';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useNow } from '@/lib/hooks/useNow';

import { Banner } from './Banner';

interface OfflineBannerProps extends Pick<ViewProps, 'style'> {
  /** A query's `dataUpdatedAt`; 0 when it has no data. */
  updatedAtMs?: number;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ updatedAtMs = 0, style }: OfflineBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const now = useNow();
  if (isOnline) return null;

  const message = joinDetails("You're offline", updatedAtMs > 0 && `last updated ${formatAge(updatedAtMs, now)}`);
  return <Banner icon="cloud-off-outline" message={message} style={style} />;
}
