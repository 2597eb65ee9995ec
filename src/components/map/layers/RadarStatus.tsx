import type { ReactElement } from 'react';

import { formatAge, joinDetails } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';
import type { Radar } from '@/lib/queries/radar';

import { LayerStatusRow } from './LayerStatusRow';
import { RadarPlayer } from './RadarPlayer';

export function RadarStatus({ frames, attribution, status, refresh }: Radar): ReactElement {
  const now = useNow();
  const newestFrame = frames.at(-1);

  if (status !== 'current' && status !== 'stale') {
    return <LayerStatusRow layer="radar" status={status} onRetry={refresh} />;
  }
  if (!newestFrame) return <LayerStatusRow layer="radar" status="unavailable" onRetry={refresh} />;

  const isStale = status === 'stale';
  const caption = joinDetails(
    `${isStale ? 'Out of date:' : 'Updated'} ${formatAge(newestFrame.observedAt, now)}`,
    attribution,
  );
  return <RadarPlayer frames={frames} caption={caption} isStale={isStale} />;
}
