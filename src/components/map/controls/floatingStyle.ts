import type { ViewStyle } from 'react-native';

import { colors, radii, shadows } from '@/constants/theme';

/** The surface of a control that floats over the map. */
export const FLOATING_STYLE: ViewStyle = {
  borderRadius: radii.pill,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.surface,
  boxShadow: shadows.floating,
};
