/** The preview's base map: Chicago (© OpenStreetMap contributors) on the world's countries (Natural Earth). */

import { VectorTile } from '@mapbox/vector-tile';
import { Asset } from 'expo-asset';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { PbfReader } from 'pbf';
import { feature as decodeTopology } from 'topojson-client';
import worldTopology from 'world-atlas/countries-110m.json';

import { wrapDegrees } from '@/lib/geo';

import type { FeatureKind } from './previewStyle';
import { createSampleTraffic } from './sampleTraffic';

const TILE_LAYERS = ['landuse', 'water', 'road', 'road_label', 'place_label'];

/** The features that are drawn, by tile layer and class. */
const FEATURE_KINDS: Partial<Record<string, FeatureKind>> = {
  water: 'water',
  'landuse/park': 'park',
  'landuse/cemetery': 'park',
  'road/street': 'minorRoad',
  'road/tertiary': 'minorRoad',
  'road/secondary': 'majorRoad',
  'road/primary': 'majorRoad',
  'road/motorway_link': 'majorRoad',
  'road/trunk': 'highway',
  'road/motorway': 'highway',
  'road_label/primary': 'roadLabel',
  'road_label/secondary': 'roadLabel',
  'place_label/neighbourhood': 'placeLabel',
  'place_label/village': 'placeLabel',
  'place_label/town': 'placeLabel',
};

/** Continues the lake beyond the eastern edge of the tiles. */
const LAKE_MICHIGAN: Feature<Polygon> = {
  type: 'Feature',
  properties: { kind: 'water' },
  geometry: {
    type: 'Polygon',
    // prettier-ignore
    coordinates: [[
      [-87.585, 41.81], [-87.54, 41.76], [-87.42, 41.66], [-87.2, 41.62], [-86.8, 41.77], [-86.5, 42.1],
      [-86.22, 42.7], [-86.52, 43.65], [-86.22, 44.7], [-85.05, 45.4], [-84.8, 45.85], [-86.2, 45.95],
      [-87.4, 44.7], [-87.88, 43.1], [-87.8, 42.25], [-87.645, 41.967], [-87.585, 41.967], [-87.585, 41.81],
    ]],
  },
};

const tileModules = require.context('../../../node_modules/@mapbox/mvt-fixtures/real-world/chicago', false, /\.mvt$/);

/** The tiles exist at one zoom level only. As GeoJSON they can be drawn at every level. */
async function decodeTile(fileName: string): Promise<Feature[]> {
  const [z, x, y] = (fileName.match(/\d+/g) ?? []).map(Number);
  const response = await fetch(Asset.fromModule(tileModules(fileName)).uri);
  const { layers } = new VectorTile(new PbfReader(await response.arrayBuffer()));
  return TILE_LAYERS.flatMap((layer) =>
    Array.from({ length: layers[layer]?.length ?? 0 }, (_, index) => layers[layer].feature(index)).flatMap(
      (feature) => {
        const { class: featureClass, type, name, localrank } = feature.properties;
        const kind = FEATURE_KINDS[`${layer}/${featureClass ?? type}`] ?? FEATURE_KINDS[layer];
        return kind ? [{ ...feature.toGeoJSON(x, y, z), properties: { kind, name, rank: localrank } }] : [];
      },
    ),
  );
}

/** Removes the jump of a ring that crosses longitude 180, which would be drawn as a band around the world. */
function unwrapRing(ring: Position[]): Position[] {
  let previousLng = ring[0][0];
  return ring.map(([lng, lat]) => {
    previousLng += wrapDegrees(lng - previousLng);
    return [previousLng, lat];
  });
}

function decodeCountries(): Feature[] {
  const topology = worldTopology as unknown as Parameters<typeof decodeTopology>[0];
  const countries = decodeTopology(topology, topology.objects.countries) as FeatureCollection<Polygon | MultiPolygon>;
  return countries.features.map(({ geometry }) => {
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    const coordinates = polygons.map((rings) => rings.map(unwrapRing));
    return { type: 'Feature', properties: { kind: 'country' }, geometry: { type: 'MultiPolygon', coordinates } };
  });
}

async function createBaseMapUrl(): Promise<string> {
  const chicagoFeatures = (await Promise.all(tileModules.keys().map(decodeTile))).flat();
  const features = [...decodeCountries(), LAKE_MICHIGAN, ...chicagoFeatures, ...createSampleTraffic(chicagoFeatures)];
  return URL.createObjectURL(new Blob([JSON.stringify({ type: 'FeatureCollection', features })]));
}

/** The object URL of a GeoJSON document, which every map's worker reads by itself; null when the tiles fail to load. */
export const baseMapUrl = createBaseMapUrl().catch(() => null);
