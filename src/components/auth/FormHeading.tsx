import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

export function FormHeading({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color={colors.textSecondary}>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingBottom: spacing.xs },
});
