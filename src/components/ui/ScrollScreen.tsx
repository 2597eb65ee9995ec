import { useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

interface ScrollScreenProps extends ScrollViewProps {
  /** Enables pull to refresh; the spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Moves the spinner down on a screen that has no header. */
  refreshOffset?: number;
  /** Set when the screen reaches the bottom of the display, with no tab bar under it. */
  hasBottomInset?: boolean;
}

export function ScrollScreen({
  onRefresh,
  refreshOffset,
  hasBottomInset = false,
  contentContainerStyle,
  style,
  ...props
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = spacing.gutter + (hasBottomInset ? insets.bottom : 0);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      style={[styles.screen, style]}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surfaceRaised}
            progressViewOffset={refreshOffset}
            onRefresh={() => {
              setIsRefreshing(true);
              void onRefresh().finally(() => setIsRefreshing(false));
            }}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
