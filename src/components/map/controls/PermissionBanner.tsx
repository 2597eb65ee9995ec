import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { usePositionStore } from '@/lib/stores/position';

import { OPEN_SETTINGS_ACTION, useLocateMe } from './useLocateMe';

export function PermissionBanner(): ReactElement | null {
  const permission = usePositionStore((state) => state.permission);
  const { locateMe } = useLocateMe();

  if (permission === null || permission === 'granted') return null;
  if (permission === 'blocked') {
    return (
      <Banner
        icon="map-marker-off"
        tone="accent"
        message="Location is off for Ambermile"
        action={OPEN_SETTINGS_ACTION}
      />
    );
  }
  return (
    <Banner
      icon="map-marker-radius"
      tone="accent"
      message="Use your location to see nearby roads"
      action={{ label: 'Allow', onPress: locateMe }}
    />
  );
}
