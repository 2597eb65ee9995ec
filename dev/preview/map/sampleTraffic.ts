import type { Feature, Position } from 'geojson';

import { TRAFFIC_COLORS } from '@/constants/mapStyle';
import { measureDistanceM } from '@/lib/geo';

const CONGESTION_CENTERS = [
  { lat: 41.8756, lng: -87.6455 },
  { lat: 41.9135, lng: -87.6655 },
  { lat: 41.9565, lng: -87.7335 },
];
const JAMMED_RADIUS_M = 1000;
const SLOW_RADIUS_M = 2200;
const MAX_SEGMENT_LENGTH_DEG = 0.001;

function getTrafficColor([lng, lat]: Position): string {
  const distanceM = Math.min(...CONGESTION_CENTERS.map((center) => measureDistanceM(center, { lat, lng })));
  if (distanceM < JAMMED_RADIUS_M) return TRAFFIC_COLORS.jammed;
  return distanceM < SLOW_RADIUS_M ? TRAFFIC_COLORS.slow : TRAFFIC_COLORS.free;
}

function getHighwayLines({ geometry, properties }: Feature): Position[][] {
  if (properties?.kind !== 'highway') return [];
  if (geometry.type === 'MultiLineString') return geometry.coordinates;
  return geometry.type === 'LineString' ? [geometry.coordinates] : [];
}

/** Adds vertices to `line`, so that its colour can change along a straight stretch. */
function subdivideLine(line: Position[]): Position[] {
  return line.flatMap(([lng, lat], index) => {
    const [nextLng, nextLat] = line[index + 1] ?? [lng, lat];
    const stepCount = 1 + Math.floor(Math.hypot(nextLng - lng, nextLat - lat) / MAX_SEGMENT_LENGTH_DEG);
    const ratios = Array.from({ length: stepCount }, (_, step) => step / stepCount);
    return ratios.map((ratio) => [lng + (nextLng - lng) * ratio, lat + (nextLat - lat) * ratio]);
  });
}

/** Stands in for the map provider's traffic tiles: one coloured line for each highway segment in `features`. */
export function createSampleTraffic(features: Feature[]): Feature[] {
  return features
    .flatMap(getHighwayLines)
    .map(subdivideLine)
    .flatMap((line) =>
      line.slice(1).map((end, index) => ({
        type: 'Feature',
        properties: { kind: 'traffic', color: getTrafficColor(end) },
        geometry: { type: 'LineString', coordinates: [line[index], end] },
      })),
    );
}
