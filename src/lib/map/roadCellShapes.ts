import { ROAD_CONDITION_STYLES } from '@/constants/roadConditions';
import { applyOpacity, colors } from '@/constants/theme';
import type { RoadCell, RoadCondition } from '@/lib/api/generated';
import { measureDistanceM, type BoundingBox, type Coordinate } from '@/lib/geo';
import type { MapMarker, MapPolygon } from '@/lib/services/map';

import { getMetersPerPoint, offsetLatitude } from './camera';

/** The distance, in points, between the stacked labels of one cell. */
const LABEL_SPACING = 27;
/** Labels keep this many points away from the device's position, whose dot is drawn under markers. */
const POSITION_CLEARANCE = 34;
/** The gap on each side of a cell, as a fraction of its size, which makes neighbours read as separate tiles. */
const CELL_INSET_RATIO = 0.015;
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
  return { fillColor: applyOpacity(color, 0.1), strokeColor: applyOpacity(color, 0.35) };
}

export function createCellPolygon(cell: RoadCell): MapPolygon {
  const { west, south, east, north } = getCellBoundingBox(cell);
  const latInset = (north - south) * CELL_INSET_RATIO;
  const lngInset = (east - west) * CELL_INSET_RATIO;
  const coordinates = [
    { lat: south + latInset, lng: west + lngInset },
    { lat: south + latInset, lng: east - lngInset },
    { lat: north - latInset, lng: east - lngInset },
    { lat: north - latInset, lng: west + lngInset },
  ];
  return { id: cell.cellId, coordinates, strokeWidth: 1, ...getCellColors(cell) };
}

/** Returns the latitude of the middle of `cell`'s labels: its centre, unless they would cover `position`. */
function getStackLatitude(cell: RoadCell, labelCount: number, zoom: number, position: Coordinate | null): number {
  const clearance = POSITION_CLEARANCE + ((labelCount - 1) / 2) * LABEL_SPACING;
  const clearanceM = clearance * getMetersPerPoint({ center: cell, zoom });
  if (!position || measureDistanceM(cell, position) > Math.SQRT2 * clearanceM) return cell.lat;
  return offsetLatitude(position.lat, position.lat > cell.lat ? -clearance : clearance, zoom);
}

/** Returns one label for each condition. Beyond `MAX_LABEL_COUNT`, each cell keeps its most serious ones. */
export function createCellMarkers(cells: RoadCell[], zoom: number, position: Coordinate | null): MapMarker[] {
  const exceedsLimit = cells.flatMap(getCellLabels).length > MAX_LABEL_COUNT;
  const maxCountPerCell = exceedsLimit ? Math.max(1, Math.floor(MAX_LABEL_COUNT / cells.length)) : Infinity;
  return cells.flatMap((cell) =>
    getCellLabels(cell)
      .slice(0, maxCountPerCell)
      .map((label, index, labels) => ({
        id: `${cell.cellId}:${label}`,
        lat: offsetLatitude(
          getStackLatitude(cell, labels.length, zoom, position),
          ((labels.length - 1) / 2 - index) * LABEL_SPACING,
          zoom,
        ),
        lng: cell.lng,
        image: `road-${label}` as const,
        accessibilityLabel: `Road conditions: ${ROAD_CONDITION_STYLES[label].label}`,
      })),
  );
}
