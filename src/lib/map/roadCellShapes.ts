import { ROAD_CONDITION_STYLES } from '@/constants/roadConditions';
import { applyOpacity, colors } from '@/constants/theme';
import type { RoadCell, RoadCondition } from '@/lib/api/generated';
import type { BoundingBox } from '@/lib/geo';
import type { MapMarker, MapPolygon } from '@/lib/services/map';

import { offsetLatitude } from './camera';

/** The distance, in points, between the stacked labels of one cell. */
const LABEL_SPACING = 27;
/** Leaves the rest of the map's marker budget to incidents. */
const MAX_LABEL_COUNT = 60;

export function getCellBoundingBox({ bbox: [west, south, east, north] }: RoadCell): BoundingBox {
  return { west, south, east, north };
}

function getCellLabels({ conditions, hasForecast }: RoadCell): (RoadCondition | 'unknown')[] {
  return conditions.length === 0 && !hasForecast ? ['unknown'] : conditions;
}

/** A hazard is tinted in its colour, a missing forecast is dimmed, and a cell with nothing expected is only outlined. */
function getCellColors(cell: RoadCell): Pick<MapPolygon, 'fillColor' | 'strokeColor'> {
  const label = getCellLabels(cell).at(0);
  if (label === undefined) return { fillColor: colors.transparent, strokeColor: colors.divider };
  if (label === 'unknown') return { fillColor: applyOpacity(colors.background, 0.55), strokeColor: colors.border };
  const { color } = ROAD_CONDITION_STYLES[label];
  return { fillColor: applyOpacity(color, 0.12), strokeColor: applyOpacity(color, 0.3) };
}

export function createCellPolygon(cell: RoadCell): MapPolygon {
  const { west, south, east, north } = getCellBoundingBox(cell);
  const coordinates = [
    { lat: south, lng: west },
    { lat: south, lng: east },
    { lat: north, lng: east },
    { lat: north, lng: west },
  ];
  return { id: cell.cellId, coordinates, strokeWidth: 1, ...getCellColors(cell) };
}

/** Returns one label for each condition. Beyond `MAX_LABEL_COUNT`, each cell keeps its most serious ones. */
export function createCellMarkers(cells: RoadCell[], zoom: number): MapMarker[] {
  const exceedsLimit = cells.flatMap(getCellLabels).length > MAX_LABEL_COUNT;
  const maxCountPerCell = exceedsLimit ? Math.max(1, Math.floor(MAX_LABEL_COUNT / cells.length)) : Infinity;
  return cells.flatMap((cell) =>
    getCellLabels(cell)
      .slice(0, maxCountPerCell)
      .map((label, index, labels) => ({
        id: `${cell.cellId}:${label}`,
        lat: offsetLatitude(cell.lat, ((labels.length - 1) / 2 - index) * LABEL_SPACING, zoom),
        lng: cell.lng,
        image: `road-${label}` as const,
        accessibilityLabel: `Road conditions: ${ROAD_CONDITION_STYLES[label].label}`,
      })),
  );
}
