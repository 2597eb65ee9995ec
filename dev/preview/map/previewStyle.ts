import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { MAP_COLORS } from '@/constants/mapStyle';
import { fontFamilies } from '@/constants/theme';

/** The `kind` property of a base map feature. */
export type FeatureKind =
  'country' | 'water' | 'park' | 'minorRoad' | 'majorRoad' | 'highway' | 'traffic' | 'roadLabel' | 'placeLabel';

export const TRAFFIC_LAYER_ID = 'traffic';
/** Tile layers are inserted under this layer. */
export const FIRST_LABEL_LAYER_ID = 'road-labels';
export const SHAPE_SOURCE_ID = 'shapes';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const LABEL_PAINT = { 'text-color': MAP_COLORS.label, 'text-halo-color': MAP_COLORS.land, 'text-halo-width': 1.2 };

function matchKind(kind: FeatureKind): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

/** Returns a line width that is `cityWidth` at city scale, and grows as the map zooms in. */
function scaleWidth(cityWidth: number, streetWidth: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], 8, cityWidth / 4, 11.5, cityWidth, 16, streetWidth];
}

function createLineLayer(
  kind: FeatureKind,
  color: string,
  width: ExpressionSpecification | number,
): LayerSpecification {
  const paint = { 'line-color': color, 'line-width': width };
  return { id: `${kind}-line`, type: 'line', source: 'base', filter: matchKind(kind), layout: ROUND_LINE, paint };
}

function createFillLayer(kind: FeatureKind, color: string): LayerSpecification {
  return { id: `${kind}-fill`, type: 'fill', source: 'base', filter: matchKind(kind), paint: { 'fill-color': color } };
}

/** Dots need a layer of their own, so solid lines are split into those under and those over it. */
function createShapeLineLayer(level: 'under' | 'dotted' | 'over'): LayerSpecification {
  return {
    id: `${level}-lines`,
    type: 'line',
    source: SHAPE_SOURCE_ID,
    filter: ['==', ['get', 'level'], level],
    layout: ROUND_LINE,
    paint: {
      'line-color': ['get', 'color'],
      'line-width': ['get', 'width'],
      ...(level === 'dotted' && { 'line-dasharray': [0, 2] }),
    },
  };
}

/** The style names no `glyphs` URL, so MapLibre draws labels with the app's own fonts. */
export function createPreviewStyle(baseMapUrl: string): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      base: { type: 'geojson', data: baseMapUrl, tolerance: 0.1 },
      [SHAPE_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': MAP_COLORS.water } },
      createFillLayer('country', MAP_COLORS.land),
      createLineLayer('country', MAP_COLORS.highway, 0.6),
      createFillLayer('park', MAP_COLORS.park),
      createFillLayer('water', MAP_COLORS.water),
      createLineLayer('minorRoad', MAP_COLORS.minorRoad, scaleWidth(0.9, 9)),
      createLineLayer('majorRoad', MAP_COLORS.majorRoad, scaleWidth(1.2, 13)),
      createLineLayer('highway', MAP_COLORS.highway, scaleWidth(2.4, 18)),
      {
        id: TRAFFIC_LAYER_ID,
        type: 'line',
        source: 'base',
        filter: matchKind('traffic'),
        layout: { ...ROUND_LINE, visibility: 'none' },
        paint: { 'line-color': ['get', 'color'], 'line-width': scaleWidth(2.8, 8) },
      },
      {
        id: FIRST_LABEL_LAYER_ID,
        type: 'symbol',
        source: 'base',
        minzoom: 13,
        filter: matchKind('roadLabel'),
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-font': [fontFamilies.medium],
          'text-size': 11,
          'text-pitch-alignment': 'viewport',
        },
        paint: LABEL_PAINT,
      },
      {
        id: 'place-labels',
        type: 'symbol',
        source: 'base',
        minzoom: 9,
        filter: matchKind('placeLabel'),
        layout: {
          'symbol-sort-key': ['get', 'rank'],
          'text-field': ['upcase', ['get', 'name']],
          'text-font': [fontFamilies.medium],
          'text-size': 9.5,
          'text-letter-spacing': 0.1,
          'text-padding': 28,
        },
        paint: LABEL_PAINT,
      },
      {
        id: 'polygons',
        type: 'fill',
        source: SHAPE_SOURCE_ID,
        filter: ['has', 'fillColor'],
        paint: { 'fill-color': ['get', 'fillColor'] },
      },
      createShapeLineLayer('under'),
      createShapeLineLayer('dotted'),
      createShapeLineLayer('over'),
    ],
  };
}
