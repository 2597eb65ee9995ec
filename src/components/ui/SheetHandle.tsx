import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

export const SHEET_HANDLE_HEIGHT = 22;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The grabber. Screen readers, which cannot drag, adjust it to raise and lower the sheet. */
export function SheetHandle(): ReactElement {
  const { expand, collapse } = useBottomSheet();
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Panel height"
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={(event) => (event.nativeEvent.actionName === 'increment' ? expand() : collapse())}
      style={styles.handle}
    >
      <View style={styles.grabber} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  grabber: { width: 36, height: 5, borderRadius: radii.pill, backgroundColor: colors.track },
});
