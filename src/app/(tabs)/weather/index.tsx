import type { ReactElement } from 'react';

import { WeatherStation } from '@/components/weather/WeatherStation';

export default function WeatherRoute(): ReactElement {
  return <WeatherStation locationRole="mapCenter" />;
}
