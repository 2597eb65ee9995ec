/** Web Mercator arithmetic that converts between a camera and the area that it shows. */

import {
  EARTH_RADIUS_M,
  measureWidthDeg,
  toDegrees,
  toRadians,
  wrapBoundingBox,
  wrapDegrees,
  type BoundingBox,
} from '@/lib/geo';
import type { MapCamera, MapPadding, MapSize } from '@/lib/services/map';

/** A camera, or a box to fit into the map's unpadded area. */
export type CameraTarget = MapCamera | { bbox: BoundingBox };

export const NO_PADDING: MapPadding = { top: 0, bottom: 0 };
/** The zoom level that shows a town and the roads around it. */
export const CITY_ZOOM = 12.5;
export const STREET_ZOOM = 15;
export const DEFAULT_MOVE_DURATION_MS = 450;

export const TILE_SIZE = 256;
const MAX_MERCATOR_LAT = 85.05;
/** Keeps a marker on the edge of a fitted box fully visible. */
const FIT_MARGIN = 32;

/** Returns the Mercator y of `lat`, scaled so that one unit is as long as one degree of longitude. */
function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return toDegrees(Math.asinh(Math.tan(toRadians(clampedLat))));
}

function unprojectLatitude(y: number): number {
  return toDegrees(Math.atan(Math.sinh(toRadians(y))));
}

function getDegreesPerPoint(zoom: number): number {
  return 360 / (TILE_SIZE * 2 ** zoom);
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  return toRadians(getDegreesPerPoint(zoom)) * EARTH_RADIUS_M * Math.cos(toRadians(center.lat));
}

/** Returns the zoom level at which `spanDeg` of longitude is `length` points long. */
export function getZoomForSpan(spanDeg: number, length: number): number {
  return Math.log2((360 * length) / (TILE_SIZE * spanDeg));
}

/** Returns the latitude that is drawn `offset` points north of `lat` at `zoom`. */
export function offsetLatitude(lat: number, offset: number, zoom: number): number {
  return unprojectLatitude(projectLatitude(lat) + offset * getDegreesPerPoint(zoom));
}

/** Returns the point that is drawn in the middle of `bbox`. */
export function getProjectedCenter(bbox: BoundingBox): MapCamera['center'] {
  return {
    lat: unprojectLatitude((projectLatitude(bbox.south) + projectLatitude(bbox.north)) / 2),
    lng: wrapDegrees(bbox.west + measureWidthDeg(bbox) / 2),
  };
}

/** Returns the area of a north-up map, including the parts under `padding`. */
export function getVisibleBoundingBox({ center, zoom }: MapCamera, size: MapSize, padding: MapPadding): BoundingBox {
  const halfWidthDeg = (size.width / 2) * getDegreesPerPoint(zoom);
  const centerY = (size.height + padding.top - padding.bottom) / 2;
  return wrapBoundingBox({
    west: center.lng - halfWidthDeg,
    east: center.lng + halfWidthDeg,
    north: offsetLatitude(center.lat, centerY, zoom),
    south: offsetLatitude(center.lat, centerY - size.height, zoom),
  });
}

/** Returns `to` with the centre and heading that are `progress` (0 to 1) of the shortest way there from `from`. */
export function interpolateCamera(from: MapCamera, to: MapCamera, progress: number): MapCamera {
  const interpolateAngle = (fromDeg = 0, toDeg = 0): number => fromDeg + wrapDegrees(toDeg - fromDeg) * progress;
  return {
    ...to,
    center: {
      lat: interpolateAngle(from.center.lat, to.center.lat),
      lng: wrapDegrees(interpolateAngle(from.center.lng, to.center.lng)),
    },
    headingDeg: (interpolateAngle(from.headingDeg, to.headingDeg) + 360) % 360,
  };
}

export function resolveCameraTarget(target: CameraTarget, size: MapSize, padding: MapPadding): MapCamera {
  if (!('bbox' in target)) return { ...target };
  const { bbox } = target;
  const width = Math.max(FIT_MARGIN, size.width - 2 * FIT_MARGIN);
  const height = Math.max(FIT_MARGIN, size.height - padding.top - padding.bottom - 2 * FIT_MARGIN);
  const zoom = Math.min(
    getZoomForSpan(measureWidthDeg(bbox), width),
    getZoomForSpan(projectLatitude(bbox.north) - projectLatitude(bbox.south), height),
    STREET_ZOOM,
  );
  return { center: getProjectedCenter(bbox), zoom: Math.max(0, zoom) };
}
