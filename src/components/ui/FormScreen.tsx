import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { ScrollScreen } from './ScrollScreen';

interface FormScreenProps extends ScrollViewProps {
  /** Pinned under the scrolling content, above the keyboard or the home indicator. */
  footer?: ReactNode;
}

/** A scrolling screen that shrinks to stay above the keyboard. It must reach the bottom of the display. */
export function FormScreen({ footer, ...scrollProps }: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  // Covers both a header and the gap above an iOS modal.
  const topOffset = windowHeight - screenHeight;

  return (
    <View style={styles.screen} onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}>
      {/* Android needs the padding too: an edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={topOffset - insets.bottom} style={styles.screen}>
        <ScrollScreen hasBottomInset={!footer} {...scrollProps} />
        {!!footer && <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
