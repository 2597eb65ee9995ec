import type { RoadCondition } from '@/lib/api/generated';

import type { IconName } from './icons';
import { colors } from './theme';

interface RoadConditionStyle {
  label: string;
  icon: IconName;
  color: string;
}

/** `unknown` is the style of a cell without a forecast. */
export const ROAD_CONDITION_STYLES: Record<RoadCondition | 'unknown', RoadConditionStyle> = {
  icy: { label: 'Icy', icon: 'car-traction-control', color: colors.ice },
  snowy: { label: 'Snowy', icon: 'snowflake', color: '#c7d2fe' },
  ponding: { label: 'Ponding', icon: 'waves', color: '#38bdf8' },
  foggy: { label: 'Foggy', icon: 'weather-fog', color: '#d6d3d1' },
  windy: { label: 'Windy', icon: 'weather-windy', color: '#fcd34d' },
  unknown: { label: 'No forecast', icon: 'help-circle-outline', color: colors.textSecondary },
};
