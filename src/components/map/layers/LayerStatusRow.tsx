import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button, ListRow } from '@/components/ui';
import { MAP_LAYER_STYLES, type MapLayer } from '@/constants/mapLayers';
import { colors } from '@/constants/theme';
import type { LoadStatus } from '@/lib/queries/remoteData';

interface LayerStatusRowProps {
  layer: MapLayer;
  status: Exclude<LoadStatus, 'current'>;
  onRetry: () => void;
}

/** Says why `layer` has no current data. */
export function LayerStatusRow({ layer, status, onRetry }: LayerStatusRowProps): ReactElement {
  const { label, icon } = MAP_LAYER_STYLES[layer];

  if (status === 'loading' || status === 'stale') {
    return (
      <ListRow icon={icon} title={label} subtitle="Loading" trailing={<ActivityIndicator color={colors.accent} />} />
    );
  }
  if (status === 'offline') {
    return (
      <ListRow icon={icon} iconColor={colors.textSecondary} title={label} subtitle="Updates when you're back online" />
    );
  }
  return (
    <ListRow
      icon={icon}
      iconColor={colors.caution}
      title={`${label} unavailable`}
      subtitle={status === 'failed' ? 'Check your connection' : 'No data right now'}
      trailing={<Button variant="text" size="small" label="Retry" aria-label={`Retry ${label}`} onPress={onRetry} />}
    />
  );
}
