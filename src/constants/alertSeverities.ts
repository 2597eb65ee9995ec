import type { AlertSeverity } from '@/lib/api/generated';

import type { IconName } from './icons';
import type { Tone } from './theme';

export const SEVERITY_STYLES: Record<AlertSeverity, { label: string; icon: IconName; tone: Tone }> = {
  extreme: { label: 'Extreme', icon: 'alert-octagram', tone: 'poor' },
  severe: { label: 'Severe', icon: 'alert-octagon', tone: 'poor' },
  moderate: { label: 'Moderate', icon: 'alert', tone: 'caution' },
  minor: { label: 'Minor', icon: 'information', tone: 'info' },
  unknown: { label: 'Severity not given', icon: 'information', tone: 'neutral' },
};
