import { fontFamilies } from './theme';

/** The argument of `useFonts`. */
export const FONT_ASSETS: Record<string, number> = {
  [fontFamilies.extraLight]: require('../../assets/fonts/Inter-ExtraLight.ttf'),
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semiBold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
};
