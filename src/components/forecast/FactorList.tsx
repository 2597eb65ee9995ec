import type { ReactElement } from 'react';

import { ListGroup, ListRow, RatingBadge } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import type { DrivingForecast, FactorKind } from '@/lib/api/generated';
import { useUnits } from '@/lib/stores/settings';
import { describeFactor } from '@/lib/weather/descriptions';

const FACTOR_STYLES: Record<FactorKind, { title: string; icon: IconName }> = {
  precipitation: { title: 'Precipitation', icon: 'water' },
  temperature: { title: 'Temperature', icon: 'thermometer' },
  visibility: { title: 'Visibility', icon: 'eye' },
  wind: { title: 'Wind', icon: 'weather-windy' },
};

export function FactorList({ forecast }: { forecast: DrivingForecast }): ReactElement {
  const units = useUnits();
  return (
    <ListGroup title="Why">
      {forecast.factors.map((factor) => {
        const { title, icon } = FACTOR_STYLES[factor.kind];
        const isSnow = factor.kind === 'precipitation' && forecast.precipitationType === 'snow';
        return (
          <ListRow
            key={factor.kind}
            accessible
            icon={isSnow ? 'snowflake' : icon}
            title={title}
            subtitle={describeFactor(factor, forecast, units)}
            trailing={factor.rating && <RatingBadge rating={factor.rating} />}
          />
        );
      })}
    </ListGroup>
  );
}
