import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors } from '@/constants/theme';
import { playToggleHaptic } from '@/lib/haptics';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control; the platform's switch only shows its state. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => {
        playToggleHaptic();
        onValueChange(!value);
      }}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.white}
            trackColor={{ false: colors.track, true: colors.accent }}
            ios_backgroundColor={colors.track}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
