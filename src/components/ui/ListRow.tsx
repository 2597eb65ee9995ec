import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface ListRowProps extends AccessibilityProps {
  title: ReactNode;
  titleColor?: string;
  subtitle?: string;
  subtitleColor?: string;
  /** Truncates `subtitle`, which otherwise wraps. */
  subtitleLineCount?: number;
  icon?: IconName;
  iconColor?: string;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; null shows nothing. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor,
  subtitleLineCount,
  icon,
  iconColor,
  leading,
  disabled,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color={colors.textSecondary} />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <View style={styles.text}>
        <Text weight="medium" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color={subtitleColor} numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Pressable disabled={disabled} onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Pressable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
