import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { formatAge, formatCount, joinDetails } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';
import type { ViewportIncidents } from '@/lib/queries/viewportIncidents';

import { StatusPill } from './StatusPill';

/** Says why the markers on screen may not be all of the viewport's incidents, or that there are none. */
export function IncidentNotices({
  incidents,
  omittedCount,
  isComplete,
  isProviderDataStale,
  status,
  receivedAtMs,
  refresh,
}: ViewportIncidents): ReactElement | null {
  const now = useNow();
  const age = receivedAtMs > 0 && `last updated ${formatAge(receivedAtMs, now)}`;

  switch (status) {
    case 'offline':
      if (isComplete) return null;
      return (
        <StatusPill
          icon="map-marker-question-outline"
          message={incidents.length > 0 ? 'Only part of this area is saved' : 'No saved incidents for this area'}
        />
      );
    case 'failed':
    case 'unavailable':
      return (
        <Banner
          icon="alert-circle-outline"
          tone="poor"
          message={age ? joinDetails("Couldn't refresh", age) : "Couldn't load incidents"}
          action={{ label: 'Retry', onPress: refresh }}
        />
      );
    case 'loading':
      return incidents.length === 0 ? <StatusPill message="Loading incidents" /> : null;
    case 'stale':
      return <StatusPill message={joinDetails('Refreshing', age)} />;
    case 'current':
      return (
        <>
          {omittedCount > 0 && (
            <StatusPill
              icon="magnify-plus-outline"
              tone="accent"
              message={joinDetails(formatCount(incidents.length + omittedCount, 'incident'), 'Zoom in to see all')}
            />
          )}
          {isProviderDataStale && (
            <StatusPill icon="clock-alert-outline" tone="caution" message="Road agency reports are out of date" />
          )}
          {isComplete && !isProviderDataStale && incidents.length === 0 && (
            <StatusPill icon="check-circle" tone="good" message="No incidents reported here." />
          )}
        </>
      );
  }
}
