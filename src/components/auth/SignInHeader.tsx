import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors } from '@/constants/theme';

import { HorizonIllustration } from './HorizonIllustration';

const MIN_HEIGHT_FOR_WORDMARK = 290;

/** Takes the height that the form and the keyboard leave, and shows the wordmark when the sky has room for it. */
export function SignInHeader(): ReactElement {
  const [height, setHeight] = useState(MIN_HEIGHT_FOR_WORDMARK);
  return (
    <View style={styles.header} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <HorizonIllustration />
      {height >= MIN_HEIGHT_FOR_WORDMARK && (
        <View style={styles.sky}>
          <Text variant="display" color={colors.white}>
            Ambermile
          </Text>
          <Text variant="paragraph" color={colors.white} maxFontSizeMultiplier={1.15}>
            Know the road before you&apos;re on it
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, minHeight: 160 },
  sky: {
    position: 'absolute',
    top: 72,
    bottom: 160,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
