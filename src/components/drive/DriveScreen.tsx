import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OPEN_SETTINGS_ACTION } from '@/components/map/controls/useLocateMe';
import { Button, EmptyState } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useLocateDevice } from '@/lib/hooks/useLocateDevice';
import { closeScreen } from '@/lib/navigation';
import { usePositionStore } from '@/lib/stores/position';

import { ActiveDrive } from './ActiveDrive';

export function DriveScreen(): ReactElement | null {
  const permission = usePositionStore((state) => state.permission);
  const locateDevice = useLocateDevice();

  if (permission === null) return null;
  if (permission === 'granted') return <ActiveDrive />;
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="steering"
        title="Drive mode needs your location"
        message="It follows your car and speaks up about what's ahead. We keep no history of where you go."
        action={permission === 'blocked' ? OPEN_SETTINGS_ACTION : { label: 'Allow location', onPress: locateDevice }}
      />
      <Button variant="text" label="Back to the map" onPress={closeScreen} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
});
