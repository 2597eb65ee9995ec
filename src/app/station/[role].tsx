import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WeatherStation } from '@/components/weather/WeatherStation';
import { closeScreen } from '@/lib/navigation';

export default function StationRoute(): ReactElement {
  const { role } = useLocalSearchParams<{ role: string }>();
  return (
    <>
      <Stack.Screen options={{ headerShown: false }} />
      <WeatherStation locationRole={role} onBack={closeScreen} />
    </>
  );
}
