import { useState } from 'react';
import { Linking } from 'react-native';

import { useLocateDevice } from '@/lib/hooks/useLocateDevice';
import { CITY_ZOOM } from '@/lib/map/camera';
import { usePositionStore } from '@/lib/stores/position';
import { centerMap } from '@/lib/stores/viewport';
import { showToast } from '@/lib/toast';

export const OPEN_SETTINGS_ACTION = { label: 'Open Settings', onPress: (): void => void Linking.openSettings() };

/** Says nothing when the user has only just refused the system prompt. */
function explainMissingPosition(wasBlocked: boolean): void {
  const { permission } = usePositionStore.getState();
  if (permission === 'blocked' && wasBlocked) {
    showToast({ message: 'Location is off', tone: 'caution', action: OPEN_SETTINGS_ACTION });
  } else if (permission === 'granted') {
    showToast({
      message: "Couldn't find your location",
      detail: 'Check that location is on, then try again',
      tone: 'caution',
    });
  }
}

/** Centres the map on the device, after asking for permission if needed. */
export function useLocateMe(): { isLocating: boolean; locateMe: () => Promise<void> } {
  const locateDevice = useLocateDevice();
  const [isLocating, setIsLocating] = useState(false);

  async function locateMe(): Promise<void> {
    const wasBlocked = usePositionStore.getState().permission === 'blocked';
    setIsLocating(true);
    const position = await locateDevice().finally(() => setIsLocating(false));
    if (position) centerMap(position, CITY_ZOOM);
    else explainMissingPosition(wasBlocked);
  }

  return { isLocating, locateMe };
}
