import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface HintProps extends Pick<ViewProps, 'style'> {
  icon: IconName;
  message: string;
}

export function Hint({ icon, message, style }: HintProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={16} color={colors.textSecondary} />
      <Text variant="secondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
  message: { flexShrink: 1 },
});
