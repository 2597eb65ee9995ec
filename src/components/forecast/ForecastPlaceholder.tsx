import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingPlaceholder } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';

export function ForecastPlaceholder(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading forecast" style={styles.container}>
      <LoadingPlaceholder width={168} height={48} radius={radii.card} />
      <LoadingPlaceholder width="72%" height={16} />
      <LoadingPlaceholder width="48%" height={12} />
      <LoadingPlaceholder height={132} radius={radii.card} style={styles.card} />
      <LoadingPlaceholder height={236} radius={radii.card} style={styles.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.md },
  card: { marginTop: spacing.sm },
});
