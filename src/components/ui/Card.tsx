import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps): ReactElement {
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, borderCurve: 'continuous', backgroundColor: colors.surface },
  padded: { padding: spacing.lg },
});
