import { Asset } from 'expo-asset';
import type { Feature, Position } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, type CSSProperties, type ReactElement } from 'react';

import { MARKER_IMAGES } from '@/assets/markers';
import type { Coordinate } from '@/lib/geo';
import type { MapOverlays, MapProps, MapTileLayer, MarkerImageName } from '@/lib/services/map';
import { usePosition } from '@/lib/stores/position';

import { PreviewMarker } from './PreviewMarker';
import { FIRST_LABEL_LAYER_ID, SHAPE_SOURCE_ID, TRAFFIC_LAYER_ID } from './previewStyle';

const POSITION_DOT_STYLE: CSSProperties = {
  width: 14,
  height: 14,
  border: '3px solid white',
  borderRadius: '50%',
  background: '#3b82f6',
  boxShadow: '0 0 0 12px #3b82f633',
};

/** Metro's web bundles name only the 1x file of an image, but its server also serves the others. */
function getMarkerImageUrl(image: MarkerImageName): string {
  return Asset.fromModule(MARKER_IMAGES[image].source).uri.replace('.png', '@3x.png');
}

function toPositions(coordinates: Coordinate[]): Position[] {
  return coordinates.map(({ lat, lng }) => [lng, lat]);
}

function createShapeFeatures({ polygons = [], polylines = [] }: MapOverlays): Feature[] {
  const polygonFeatures = polygons.map(({ coordinates, holes = [], fillColor, strokeColor, strokeWidth }): Feature => ({
    type: 'Feature',
    properties: { fillColor, color: strokeColor, width: strokeWidth, level: 'under' },
    geometry: { type: 'Polygon', coordinates: [coordinates, ...holes].map((ring) => toPositions([...ring, ring[0]])) },
  }));
  const dottedIndex = polylines.findIndex(({ isDotted }) => isDotted);
  const getSolidLevel = (index: number): string => (index < dottedIndex ? 'under' : 'over');
  const polylineFeatures = polylines.map(({ coordinates, color, width, isDotted }, index): Feature => ({
    type: 'Feature',
    properties: { color, width, level: isDotted ? 'dotted' : getSolidLevel(index) },
    geometry: { type: 'LineString', coordinates: toPositions(coordinates) },
  }));
  return [...polygonFeatures, ...polylineFeatures];
}

function updateTileLayers(map: MapLibreMap, tileLayers: MapTileLayer[]): void {
  for (const id of map.getLayersOrder()) {
    if (map.getLayer(id)?.type === 'raster' && !tileLayers.some(({ urlTemplate }) => urlTemplate === id)) {
      map.removeLayer(id).removeSource(id);
    }
  }
  for (const { urlTemplate: id, isVisible } of tileLayers) {
    if (!map.getLayer(id)) {
      map.addLayer(
        { id, type: 'raster', source: { type: 'raster', tiles: [id], tileSize: 256 } },
        FIRST_LABEL_LAYER_ID,
      );
    }
    map.setPaintProperty(id, 'raster-opacity', isVisible ? 1 : 0);
  }
}

export function PreviewOverlays({
  map,
  markers = [],
  polygons,
  polylines,
  tileLayers,
  showsTraffic,
  showsPosition,
  onMarkerPress,
  onMarkerDragEnd,
}: MapProps & { map: MapLibreMap }): ReactElement {
  const position = usePosition();

  useEffect(() => {
    map.setLayoutProperty(TRAFFIC_LAYER_ID, 'visibility', showsTraffic ? 'visible' : 'none');
  }, [map, showsTraffic]);

  useEffect(() => {
    const features = createShapeFeatures({ polygons, polylines });
    map.getSource<GeoJSONSource>(SHAPE_SOURCE_ID)?.setData({ type: 'FeatureCollection', features });
  }, [map, polygons, polylines]);

  useEffect(() => updateTileLayers(map, tileLayers ?? []), [map, tileLayers]);

  return (
    <>
      {showsPosition && position && (
        <PreviewMarker map={map} lat={position.lat} lng={position.lng} zIndex={0}>
          <div style={POSITION_DOT_STYLE} />
        </PreviewMarker>
      )}
      {markers.map(({ id, lat, lng, image, accessibilityLabel, isDraggable, isRaised }) => (
        <PreviewMarker
          key={id}
          map={map}
          lat={lat}
          lng={lng}
          zIndex={isRaised ? 2 : 1}
          onDragEnd={isDraggable ? onMarkerDragEnd : undefined}
        >
          <img
            role="button"
            alt={accessibilityLabel}
            src={getMarkerImageUrl(image)}
            width={MARKER_IMAGES[image].width}
            height={MARKER_IMAGES[image].height}
            style={{ display: 'block' }}
            onClick={() => onMarkerPress?.(id)}
          />
        </PreviewMarker>
      ))}
    </>
  );
}
