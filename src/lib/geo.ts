/** Coordinates, bounding boxes and haversine distances, all valid across longitude 180. */

import * as z from 'zod';

export const coordinateSchema = z.object({ lat: z.number(), lng: z.number() });

export type Coordinate = z.infer<typeof coordinateSchema>;

/** A box in degrees. `west > east` crosses longitude 180. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Wraps a longitude or a difference of bearings into -180..180. */
export function wrapDegrees(degrees: number): number {
  return Math.abs(degrees) <= 180 ? degrees : degrees - 360 * Math.round(degrees / 360);
}

export function measureDistanceM(from: Coordinate, to: Coordinate): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing from `from` to `to`, clockwise from north in 0..360. */
export function measureBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngDelta = toRadians(to.lng - from.lng);
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** Returns the point `distanceM` from `from` along the great circle that starts at `bearingDeg`. */
export function offsetCoordinate(from: Coordinate, bearingDeg: number, distanceM: number): Coordinate {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = toRadians(bearingDeg);
  const fromLat = toRadians(from.lat);
  const lat = Math.asin(Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing));
  const lngDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * Math.sin(lat),
  );
  return { lat: toDegrees(lat), lng: wrapDegrees(from.lng + toDegrees(lngDelta)) };
}

/** Rounds to the nearest multiple of `stepDeg`, without floating-point residue. */
export function roundCoordinate({ lat, lng }: Coordinate, stepDeg: number): Coordinate {
  const roundDegrees = (degrees: number): number => Number((Math.round(degrees / stepDeg) * stepDeg).toFixed(6));
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

/** Returns the degrees travelled eastward from longitude `fromLng` to `toLng`. */
function measureEastwardDeg(fromLng: number, toLng: number): number {
  return toLng >= fromLng ? toLng - fromLng : toLng - fromLng + 360;
}

export function measureWidthDeg(bbox: BoundingBox): number {
  return measureEastwardDeg(bbox.west, bbox.east);
}

/** Builds a box from longitudes that can lie outside -180..180, with `west <= east`. */
export function wrapBoundingBox({ west, south, east, north }: BoundingBox): BoundingBox {
  const latitudes = { south: Math.max(-90, south), north: Math.min(90, north) };
  if (east - west >= 360) return { ...latitudes, west: -180, east: 180 };
  return { ...latitudes, west: wrapDegrees(west), east: wrapDegrees(east) };
}

/** Returns the smallest box around `coordinates`, which must not be empty and span under 180° of longitude. */
export function getBoundingBox(coordinates: readonly Coordinate[]): BoundingBox {
  const referenceLng = coordinates[0]?.lng ?? 0;
  const bbox = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of coordinates) {
    const unwrappedLng = referenceLng + wrapDegrees(lng - referenceLng);
    bbox.west = Math.min(bbox.west, unwrappedLng);
    bbox.east = Math.max(bbox.east, unwrappedLng);
    bbox.south = Math.min(bbox.south, lat);
    bbox.north = Math.max(bbox.north, lat);
  }
  return wrapBoundingBox(bbox);
}

/** Returns a box that contains every point within `radiusM` of `center`. */
export function getBoundingBoxAround(center: Coordinate, radiusM: number): BoundingBox {
  return getBoundingBox([0, 90, 180, 270].map((bearingDeg) => offsetCoordinate(center, bearingDeg, radiusM)));
}

export function containsCoordinate(bbox: BoundingBox, { lat, lng }: Coordinate): boolean {
  return lat >= bbox.south && lat <= bbox.north && measureEastwardDeg(bbox.west, lng) <= measureWidthDeg(bbox);
}

export function containsBoundingBox(outer: BoundingBox, inner: BoundingBox): boolean {
  if (inner.south < outer.south || inner.north > outer.north) return false;
  const outerWidthDeg = measureWidthDeg(outer);
  return outerWidthDeg === 360 || measureEastwardDeg(outer.west, inner.west) + measureWidthDeg(inner) <= outerWidthDeg;
}

/** Returns one or two boxes that cover `bbox`, each with `west <= east`. */
export function splitAtAntimeridian(bbox: BoundingBox): BoundingBox[] {
  if (bbox.west <= bbox.east) return [bbox];
  return [
    { ...bbox, east: 180 },
    { ...bbox, west: -180 },
  ];
}

/** Formats the API's `bbox` parameter: `west,south,east,north`. */
export function formatBoundingBox({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].map((degrees) => Number(degrees.toFixed(5))).join(',');
}
