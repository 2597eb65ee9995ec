import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { LoadingPlaceholder } from './LoadingPlaceholder';

/** A placeholder with the shape of a `ListRow`. */
export function LoadingRow({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.row}>
      <LoadingPlaceholder width={36} height={36} />
      <View style={styles.lines}>
        <LoadingPlaceholder width="55%" height={12} />
        <LoadingPlaceholder width="80%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, height: 58, paddingHorizontal: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
