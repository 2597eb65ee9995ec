import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { IconName } from '@/constants/icons';
import { colors, radii, shadows, sizes, spacing, toneColors, type Tone } from '@/constants/theme';
import { hideToast, type ToastContent } from '@/lib/toast';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information',
  accent: 'information',
  info: 'information',
  good: 'check-circle',
  caution: 'alert',
  poor: 'alert-circle',
};

function renderToast({ props, isVisible }: ToastConfigParams<{ content?: ToastContent }>): ReactElement | null {
  if (!props.content) return null;
  const { message, detail, tone = 'good', icon = TONE_ICONS[tone], action } = props.content;
  return (
    // A dismissed toast stays mounted off screen.
    <View aria-hidden={!isVisible} style={styles.toast}>
      <Icon name={icon} size={22} color={toneColors[tone]} />
      <View style={styles.text}>
        <Text weight="semiBold">{message}</Text>
        {!!detail && <Text variant="secondary">{detail}</Text>}
      </View>
      {action && (
        <Button
          variant="text"
          size="small"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { message: renderToast };

/** Displays the toasts of `showToast`. Render it after the navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const toast = <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
  if (Platform.OS !== 'ios') return toast;
  // On iOS a modal screen covers everything else in the root view.
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button + spacing.xs,
    marginHorizontal: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
