import { DarkTheme } from 'expo-router';

import { colors, typography } from './theme';

export const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.navigationBar,
    text: colors.textPrimary,
    border: colors.divider,
    notification: colors.poor,
  },
};

export const HEADER_OPTIONS = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: colors.accent,
  headerTitleAlign: 'center',
  headerTitleStyle: {
    color: colors.textPrimary,
    fontFamily: typography.header.fontFamily,
    fontSize: typography.header.fontSize,
    fontWeight: 'normal',
  },
} as const;
