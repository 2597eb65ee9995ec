import type { IconName } from './icons';
import type { Tone } from './theme';

interface RatingStyle {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** `unknown` is the style of a null rating. */
export const RATING_STYLES = {
  good: { label: 'Good', icon: 'check-circle', tone: 'good' },
  caution: { label: 'Caution', icon: 'alert', tone: 'caution' },
  poor: { label: 'Poor', icon: 'alert-octagon', tone: 'poor' },
  unknown: { label: 'No forecast', icon: 'help-circle-outline', tone: 'neutral' },
} as const satisfies Record<string, RatingStyle>;
