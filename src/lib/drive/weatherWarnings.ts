import { SEVERITY_STYLES } from '@/constants/alertSeverities';
import type { IconName } from '@/constants/icons';
import { RATING_STYLES } from '@/constants/ratings';
import { ROAD_CONDITION_STYLES } from '@/constants/roadConditions';
import { colors, toneColors } from '@/constants/theme';
import type { Alert, DrivingForecast, RoadCell, RoadCondition } from '@/lib/api/generated';
import { containsCoordinate, type Coordinate } from '@/lib/geo';
import { getCellBoundingBox } from '@/lib/map/roadCellShapes';
import { isInMultiPolygon } from '@/lib/polygons';
import { getAlertIcon } from '@/lib/weather/alerts';
import { describeForecast } from '@/lib/weather/descriptions';

const CONDITION_UTTERANCES: Record<RoadCondition, string> = {
  icy: 'Roads may be icy.',
  snowy: 'Roads may be snowy.',
  ponding: 'Watch for water on the road.',
  foggy: 'Watch for fog.',
  windy: 'Watch for strong wind.',
};

export interface WeatherWarning {
  /** The same for as long as the same hazard applies. */
  key: string;
  label: string;
  utterance: string;
  icon: IconName;
  color: string;
}

export interface NearbyWeather {
  alerts: Alert[];
  cells: RoadCell[];
  forecast: DrivingForecast | undefined;
}

function createAlertWarning(alert: Alert): WeatherWarning {
  return {
    key: `alert:${alert.seriesId}`,
    label: alert.event,
    utterance: `${alert.event} for this area.`,
    icon: getAlertIcon(alert),
    color: toneColors[SEVERITY_STYLES[alert.severity].tone],
  };
}

function createConditionWarning(condition: RoadCondition): WeatherWarning {
  return { key: `road:${condition}`, utterance: CONDITION_UTTERANCES[condition], ...ROAD_CONDITION_STYLES[condition] };
}

function createRatingWarning(forecast: DrivingForecast): WeatherWarning {
  return {
    key: 'rating:poor',
    label: 'Poor weather',
    utterance: `Driving weather is poor. ${describeForecast(forecast)}.`,
    icon: RATING_STYLES.poor.icon,
    color: colors.poor,
  };
}

/** Returns the warnings that apply at `position`, alerts first. */
export function findWeatherWarnings(
  position: Coordinate,
  { alerts, cells, forecast }: NearbyWeather,
): WeatherWarning[] {
  const cell = cells.find((candidate) => containsCoordinate(getCellBoundingBox(candidate), position));
  return [
    ...alerts.filter(({ area }) => !area || isInMultiPolygon(position, area.coordinates)).map(createAlertWarning),
    ...(forecast?.rating === 'poor' ? [createRatingWarning(forecast)] : []),
    ...(cell?.conditions ?? []).map(createConditionWarning),
  ];
}
