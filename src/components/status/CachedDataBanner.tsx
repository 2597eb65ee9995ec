import type { ReactElement } from 'react';

import { Banner, OfflineBanner } from '@/components/ui';
import type { RemoteData } from '@/lib/queries/remoteData';

/** Says why the data on screen comes from the cache. Renders nothing without data, or while refreshing works. */
export function CachedDataBanner({ source }: { source: RemoteData<unknown> }): ReactElement | null {
  const { data, status, receivedAtMs, refresh } = source;
  if (data === undefined) return null;
  if (status === 'failed' || status === 'unavailable') {
    return <Banner icon="sync-alert" message="Couldn't refresh" action={{ label: 'Retry', onPress: refresh }} />;
  }
  return <OfflineBanner updatedAtMs={receivedAtMs} />;
}
