import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, radii } from '@/constants/theme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: string;
}

export function IconTile({ icon, color = colors.accent }: IconTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
});
