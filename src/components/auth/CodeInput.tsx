import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '@/lib/validation';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One box per digit, under a single invisible input that takes typing, pasting and autofill. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactElement {
  return (
    <View>
      <View aria-hidden style={styles.row}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, isInvalid && styles.invalid, index === value.length && styles.active]}>
            <Text variant="headline" maxFontSizeMultiplier={1.5}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        value={value}
        style={styles.input}
        onChangeText={(text) => onChange(parseSignInCode(text))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 60,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.poor },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.transparent },
});
