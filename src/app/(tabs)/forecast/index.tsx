import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DrivingForecastScreen } from '@/components/forecast/DrivingForecastScreen';

export default function ForecastRoute(): ReactElement {
  const { role } = useLocalSearchParams<{ role?: string }>();
  return <DrivingForecastScreen locationRole={role} />;
}
