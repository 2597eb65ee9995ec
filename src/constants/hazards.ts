import type { Hazard } from '@/lib/api/generated';

import type { IconName } from './icons';

export const HAZARD_STYLES: Record<Hazard, { phrase: string; icon: IconName }> = {
  snow: { phrase: 'snow', icon: 'snowflake' },
  icy_risk: { phrase: 'icy risk', icon: 'car-traction-control' },
  heavy_precipitation: { phrase: 'heavy rain', icon: 'weather-pouring' },
  very_low_visibility: { phrase: 'very low visibility', icon: 'weather-fog' },
  severe_wind: { phrase: 'severe wind', icon: 'weather-windy' },
  precipitation: { phrase: 'rain', icon: 'weather-rainy' },
  low_visibility: { phrase: 'low visibility', icon: 'weather-fog' },
  strong_wind: { phrase: 'strong wind', icon: 'weather-windy' },
  low_temperature: { phrase: 'possible frost', icon: 'snowflake-thermometer' },
};
