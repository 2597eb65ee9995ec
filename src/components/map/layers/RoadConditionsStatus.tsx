import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { MAP_LAYER_STYLES } from '@/constants/mapLayers';
import { colors } from '@/constants/theme';
import type { RoadCell } from '@/lib/api/generated';
import { formatAge, joinDetails } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';
import type { RoadConditions } from '@/lib/queries/roadConditions';
import { NO_FORECAST_TEXT } from '@/lib/weather/descriptions';

import { LayerStatusRow } from './LayerStatusRow';

function summarizeCells(cells: RoadCell[]): { title: string; iconColor: string } {
  if (cells.some(({ conditions }) => conditions.length > 0)) {
    return { title: 'Hazards in the next 3 hours', iconColor: colors.ice };
  }
  const forecastCount = cells.filter(({ hasForecast }) => hasForecast).length;
  if (forecastCount === 0) return { title: NO_FORECAST_TEXT, iconColor: colors.textSecondary };
  if (forecastCount < cells.length) return { title: 'Some roads have no forecast', iconColor: colors.textSecondary };
  return { title: 'Nothing expected for 3 hours', iconColor: colors.good };
}

export function RoadConditionsStatus({ cells, attribution, updatedAt, status, refresh }: RoadConditions): ReactElement {
  const now = useNow();

  if (status === 'zoomed_out') return <ListRow icon="magnify-plus-outline" title="Zoom in to see road conditions" />;
  if (status !== 'current') return <LayerStatusRow layer="roadConditions" status={status} onRetry={refresh} />;
  return (
    <ListRow
      icon={MAP_LAYER_STYLES.roadConditions.icon}
      {...summarizeCells(cells)}
      subtitle={joinDetails(attribution, updatedAt && `issued ${formatAge(updatedAt, now)}`)}
    />
  );
}
