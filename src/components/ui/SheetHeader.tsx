import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Adds a Close button. */
  onClose?: () => void;
}

export function SheetHeader({ title, subtitle, leading, trailing, onClose }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
      </View>
      {trailing}
      {onClose && (
        <IconButton icon="close" label="Close" variant="filled" color={colors.textSecondary} onPress={onClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
