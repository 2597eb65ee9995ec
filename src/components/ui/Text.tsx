import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, fontFamilies, maxFontScales, typography, type FontWeight, type TextVariant } from '@/constants/theme';

const MIN_DISPLAY_FONT_SIZE = 40;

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
      maxFontSizeMultiplier={
        variantStyle.fontSize >= MIN_DISPLAY_FONT_SIZE ? maxFontScales.display : maxFontScales.default
      }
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
