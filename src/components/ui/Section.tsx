import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

export interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {!!title && (
        <Text variant="label" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
      {!!footer && (
        <Text variant="secondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.xs },
});
