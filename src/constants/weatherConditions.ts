import type { WeatherCondition } from '@/lib/api/generated';

import type { IconName } from './icons';

export type WeatherScene = 'clear' | 'clouds' | 'overcast' | 'fog' | 'rain' | 'snow';

interface ConditionStyle {
  label: string;
  icon: IconName;
  nightIcon?: IconName;
  /** What `RoadIllustration` draws. */
  scene: WeatherScene;
}

export const CONDITION_STYLES: Record<WeatherCondition, ConditionStyle> = {
  clear: { label: 'Clear', icon: 'weather-sunny', nightIcon: 'weather-night', scene: 'clear' },
  partly_cloudy: {
    label: 'Partly cloudy',
    icon: 'weather-partly-cloudy',
    nightIcon: 'weather-night-partly-cloudy',
    scene: 'clouds',
  },
  mostly_cloudy: { label: 'Mostly cloudy', icon: 'weather-cloudy', scene: 'clouds' },
  overcast: { label: 'Overcast', icon: 'weather-cloudy', scene: 'overcast' },
  haze: { label: 'Haze', icon: 'weather-hazy', nightIcon: 'weather-fog', scene: 'fog' },
  mist: { label: 'Mist', icon: 'weather-fog', scene: 'fog' },
  fog: { label: 'Fog', icon: 'weather-fog', scene: 'fog' },
  drizzle: { label: 'Drizzle', icon: 'weather-rainy', scene: 'rain' },
  light_rain: { label: 'Light rain', icon: 'weather-rainy', scene: 'rain' },
  rain: { label: 'Rain', icon: 'weather-pouring', scene: 'rain' },
  heavy_rain: { label: 'Heavy rain', icon: 'weather-pouring', scene: 'rain' },
  freezing_rain: { label: 'Freezing rain', icon: 'weather-snowy-rainy', scene: 'rain' },
  ice_pellets: { label: 'Ice pellets', icon: 'weather-hail', scene: 'snow' },
  hail: { label: 'Hail', icon: 'weather-hail', scene: 'rain' },
  light_snow: { label: 'Light snow', icon: 'weather-snowy', scene: 'snow' },
  snow: { label: 'Snow', icon: 'weather-snowy-heavy', scene: 'snow' },
  heavy_snow: { label: 'Heavy snow', icon: 'weather-snowy-heavy', scene: 'snow' },
  thunderstorm: { label: 'Thunderstorm', icon: 'weather-lightning-rainy', scene: 'rain' },
};
