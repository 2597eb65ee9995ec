import type { ReactElement } from 'react';

import { DataCard, ListRow, RatingBadge } from '@/components/ui';
import { HAZARD_STYLES } from '@/constants/hazards';
import { colors } from '@/constants/theme';
import type { WeatherSnapshot } from '@/lib/api/generated';
import { describeForecast, describeTrend } from '@/lib/weather/descriptions';

interface DrivingSummaryCardProps {
  snapshot: WeatherSnapshot;
  onPress: () => void;
}

export function DrivingSummaryCard({ snapshot, onPress }: DrivingSummaryCardProps): ReactElement {
  const { drivingForecast, hourlyForecast } = snapshot;
  const { rating } = drivingForecast;
  const worstHazard = drivingForecast.hazards.at(0);
  return (
    <DataCard title="Driving, next 3 hours" icon="steering" badge={rating && <RatingBadge rating={rating} />}>
      <ListRow
        icon={worstHazard ? HAZARD_STYLES[worstHazard].icon : 'road-variant'}
        iconColor={worstHazard ? colors.ice : colors.textSecondary}
        title={describeForecast(drivingForecast)}
        subtitle={describeTrend(hourlyForecast) ?? 'See the Driving Forecast'}
        onPress={onPress}
      />
    </DataCard>
  );
}
