/** Planar tests on GeoJSON rings: closed, longitude first, and split at longitude 180. */

import type { BoundingBox, Coordinate } from './geo';

type Ring = number[][];

function isInRing({ lat, lng }: Coordinate, ring: Ring): boolean {
  const crossedEdges = ring.slice(1).filter(([endLng, endLat], index) => {
    const [startLng, startLat] = ring[index];
    const spansLatitude = startLat > lat !== endLat > lat;
    return spansLatitude && lng < startLng + ((endLng - startLng) * (lat - startLat)) / (endLat - startLat);
  });
  return crossedEdges.length % 2 === 1;
}

export function isInMultiPolygon(coordinate: Coordinate, polygons: Ring[][]): boolean {
  return polygons.some(
    ([outline, ...holes]) => isInRing(coordinate, outline) && !holes.some((hole) => isInRing(coordinate, hole)),
  );
}

function isEdgeInBox([startLng, startLat]: number[], [endLng, endLat]: number[], bbox: BoundingBox): boolean {
  if (Math.max(startLng, endLng) < bbox.west || Math.min(startLng, endLng) > bbox.east) return false;
  if (Math.max(startLat, endLat) < bbox.south || Math.min(startLat, endLat) > bbox.north) return false;
  const cornerSides = [bbox.west, bbox.east].flatMap((lng) =>
    [bbox.south, bbox.north].map((lat) =>
      Math.sign((endLng - startLng) * (lat - startLat) - (endLat - startLat) * (lng - startLng)),
    ),
  );
  return cornerSides.some((side) => side !== cornerSides[0]);
}

/** `bbox` must have `west <= east`. */
export function intersectsMultiPolygon(bbox: BoundingBox, polygons: Ring[][]): boolean {
  return (
    isInMultiPolygon({ lat: bbox.south, lng: bbox.west }, polygons) ||
    polygons.flat().some((ring) => ring.slice(1).some((end, index) => isEdgeInBox(ring[index], end, bbox)))
  );
}
