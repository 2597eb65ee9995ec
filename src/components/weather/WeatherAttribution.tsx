import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import type { AlertList, WeatherSnapshot } from '@/lib/api/generated';
import { formatAge, joinDetails } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';

interface WeatherAttributionProps {
  snapshot: WeatherSnapshot;
  alertList: AlertList | undefined;
}

export function WeatherAttribution({ snapshot, alertList }: WeatherAttributionProps): ReactElement {
  const now = useNow();
  const { attribution, stationId, drivingForecast } = snapshot;
  const sources = new Set([attribution, alertList?.attribution]);
  return (
    <Text variant="secondary" align="center">
      {joinDetails(
        ...sources,
        stationId && `Station ${stationId}`,
        drivingForecast.modelRunAt && `Forecast issued ${formatAge(drivingForecast.modelRunAt, now)}`,
      )}
    </Text>
  );
}
