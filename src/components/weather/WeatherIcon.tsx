import type { ReactElement } from 'react';

import { Icon } from '@/components/ui';
import { CONDITION_STYLES } from '@/constants/weatherConditions';
import type { DayPeriod, WeatherCondition } from '@/lib/api/generated';

interface WeatherIconProps {
  condition: WeatherCondition | null;
  dayPeriod: DayPeriod;
  size?: number;
}

export function WeatherIcon({ condition, dayPeriod, size = 24 }: WeatherIconProps): ReactElement {
  if (condition === null) return <Icon name="thermometer" size={size} />;
  const { icon, nightIcon = icon } = CONDITION_STYLES[condition];
  return <Icon name={dayPeriod === 'night' ? nightIcon : icon} size={size} />;
}
