import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, maxFontScales, spacing } from '@/constants/theme';

interface DriveCardHeaderProps {
  leading: ReactNode;
  title: string;
  detail: string;
}

export function DriveCardHeader({ leading, title, detail }: DriveCardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={maxFontScales.compact}>
          {title}
        </Text>
        <Text variant="paragraph" color={colors.textSecondary} maxFontSizeMultiplier={maxFontScales.compact}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
