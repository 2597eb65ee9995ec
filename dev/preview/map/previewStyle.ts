import type { FeatureCollection } from 'geojson';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { MAP_COLORS } from '@/constants/mapStyle';
import { fontFamilies } from '@/constants/theme';

import { HIGHWAY_CLASSES } from './sampleTraffic';

export const TRAFFIC_LAYER_ID = 'traffic';
/** Tile layers are inserted under this layer. */
export const FIRST_LABEL_LAYER_ID = 'road-labels';
export const SHAPE_SOURCE_ID = 'shapes';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const LABEL_PAINT = { 'text-color': MAP_COLORS.label, 'text-halo-color': MAP_COLORS.land, 'text-halo-width': 1.2 };

function matchLayer(layer: string, classes?: string[]): ExpressionSpecification {
  const hasClass: ExpressionSpecification | true = classes ? ['in', ['get', 'class'], ['literal', classes]] : true;
  return ['all', ['==', ['get', 'layer'], layer], hasClass];
}

/** Returns a line width that is `cityWidth` at city scale, and grows as the map zooms in. */
function scaleWidth(cityWidth: number, streetWidth: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], 8, cityWidth / 4, 11.5, cityWidth, 16, streetWidth];
}

function createRoadLayer(
  id: string,
  classes: string[],
  color: string,
  width: ExpressionSpecification,
): LayerSpecification {
  const paint = { 'line-color': color, 'line-width': width };
  return { id, type: 'line', source: 'base', filter: matchLayer('road', classes), layout: ROUND_LINE, paint };
}

function createFillLayer(id: string, filter: ExpressionSpecification, color: string): LayerSpecification {
  return { id, type: 'fill', source: 'base', filter, paint: { 'fill-color': color } };
}

function createShapeLineLayer(isDotted: boolean): LayerSpecification {
  return {
    id: isDotted ? 'dotted-lines' : 'solid-lines',
    type: 'line',
    source: SHAPE_SOURCE_ID,
    filter: ['==', ['get', 'isDotted'], isDotted],
    layout: ROUND_LINE,
    paint: {
      'line-color': ['get', 'color'],
      'line-width': ['get', 'width'],
      ...(isDotted && { 'line-dasharray': [0, 2] }),
    },
  };
}

/** The style names no `glyphs` URL, so MapLibre draws labels with the app's own fonts. */
export function createPreviewStyle(baseMap: FeatureCollection): StyleSpecification {
  return {
    version: 8,
    sources: {
      base: { type: 'geojson', data: baseMap, tolerance: 0.1 },
      [SHAPE_SOURCE_ID]: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': MAP_COLORS.water } },
      createFillLayer('land', matchLayer('country'), MAP_COLORS.land),
      {
        id: 'borders',
        type: 'line',
        source: 'base',
        filter: matchLayer('country'),
        paint: { 'line-color': MAP_COLORS.highway, 'line-width': 0.6 },
      },
      createFillLayer('parks', matchLayer('landuse', ['park', 'cemetery', 'wood']), MAP_COLORS.park),
      createFillLayer('water', matchLayer('water'), MAP_COLORS.water),
      createRoadLayer('minor-roads', ['street', 'tertiary', 'link'], MAP_COLORS.minorRoad, scaleWidth(0.9, 9)),
      createRoadLayer(
        'major-roads',
        ['primary', 'secondary', 'motorway_link'],
        MAP_COLORS.majorRoad,
        scaleWidth(1.2, 13),
      ),
      createRoadLayer('highways', HIGHWAY_CLASSES, MAP_COLORS.highway, scaleWidth(2.4, 18)),
      {
        id: TRAFFIC_LAYER_ID,
        type: 'line',
        source: 'base',
        filter: matchLayer('traffic'),
        layout: { ...ROUND_LINE, visibility: 'none' },
        paint: { 'line-color': ['get', 'color'], 'line-width': scaleWidth(2.8, 8) },
      },
      {
        id: FIRST_LABEL_LAYER_ID,
        type: 'symbol',
        source: 'base',
        minzoom: 13,
        filter: matchLayer('road_label', ['primary', 'secondary', 'tertiary']),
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
        filter: ['all', matchLayer('place_label'), ['!=', ['get', 'type'], 'city']],
        layout: {
          'symbol-sort-key': ['get', 'localrank'],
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
      createShapeLineLayer(true),
      createShapeLineLayer(false),
    ],
  };
}
