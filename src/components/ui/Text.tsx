import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, fontFamilies, typography, type FontWeight, type TextVariant } from '@/constants/theme';

export const MAX_FONT_SCALE = 2;
const LARGE_FONT_SIZE = 40;
const MAX_LARGE_FONT_SCALE = 1.15;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', weight, color, align, style, ...props }: TextProps): ReactElement {
  const variantStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        { color: colors.textPrimary, textAlign: align },
        variantStyle,
        weight !== undefined && { fontFamily: fontFamilies[weight] },
        color !== undefined && { color },
        style,
      ]}
      {...props}
    />
  );
}
