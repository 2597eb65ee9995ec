import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import {
  applyOpacity,
  colors,
  fontFamilies,
  maxFontScales,
  radii,
  sizes,
  spacing,
  typography,
} from '@/constants/theme';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

/** iOS makes the selection translucent by itself, and Android paints the colour as given. */
const SELECTION_COLOR = Platform.OS === 'android' ? applyOpacity(colors.accent, 0.35) : colors.accent;

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers, where a heading already names the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
  /** Shown in the field's bottom corner, such as "26 / 140". */
  counter?: string;
  trailing?: ReactElement | false;
  shape?: 'card' | 'pill';
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  counter,
  trailing,
  shape = 'card',
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text variant="label" style={styles.inset} aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[styles.box, { borderRadius: radii[shape] }, isFocused && styles.focused, !!error && styles.invalid]}
      >
        <View style={[styles.inputRow, trailing && styles.inputRowWithTrailing]}>
          {icon && <Icon name={icon} size={22} color={colors.accent} />}
          <TextInput
            aria-label={label}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={maxFontScales.default}
            placeholderTextColor={colors.textSecondary}
            selectionColor={SELECTION_COLOR}
            selectionHandleColor={colors.accent}
            cursorColor={colors.accent}
            style={[styles.input, props.multiline && styles.multilineInput, style]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...props}
          />
          {trailing}
        </View>
        {!!counter && (
          <Text variant="secondary" align="right" color={error ? colors.poor : undefined} style={styles.counter}>
            {counter}
          </Text>
        )}
      </View>
      {!!error && (
        <View accessible role="alert" aria-live="polite" style={[styles.errorRow, styles.inset]}>
          <Icon name="alert-circle" size={16} color={colors.poor} />
          <Text variant="secondary" color={colors.poor} style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  box: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.poor },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  inputRowWithTrailing: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: typography.paragraph.fontSize,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 68, textAlignVertical: 'top' },
  counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  errorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  errorText: { flex: 1 },
});
