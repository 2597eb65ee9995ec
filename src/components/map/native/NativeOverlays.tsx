import { memo, useEffect, useState, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline, UrlTile } from 'react-native-maps';

import { measureDistanceM } from '@/lib/geo';
import { useStableCallback } from '@/lib/hooks/useStableCallback';
import { getMetersPerPoint } from '@/lib/map/camera';
import type { MapCamera, MapOverlays, MapPolygon, MapPolyline, MapProps, MapTileLayer } from '@/lib/services/map';

import { AppendOnlyChildren, type Overlay } from './AppendOnlyChildren';
import { toLatLng } from './conversions';
import { NativeMarker } from './NativeMarker';

/** How long iOS takes to fade in a tile layer from its cache. */
const TILE_FADE_DURATION_MS = 250;
const MAX_DOT_COUNT = 1000;

interface NativeOverlaysProps extends MapOverlays, Pick<MapProps, 'onMarkerPress' | 'onMarkerDragEnd'> {
  camera: MapCamera;
  isAppleMap: boolean;
  /** Postpones every update until it is false again. */
  isFrozen: boolean;
}

/**
 * Android keeps every layer mounted and hides some by opacity. iOS has no opacity, so there the outgoing layer stays
 * mounted while the incoming one fades in.
 */
function useMountedTileLayers(tileLayers: MapTileLayer[]): MapTileLayer[] {
  const visibleUrl = tileLayers.find(({ isVisible }) => isVisible)?.urlTemplate;
  const [drawnUrl, setDrawnUrl] = useState(visibleUrl);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnUrl(visibleUrl), TILE_FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visibleUrl]);

  if (Platform.OS === 'android') return tileLayers;
  return tileLayers.filter(({ urlTemplate, isVisible }) => isVisible || urlTemplate === drawnUrl);
}

/** Keyed by URL, because iOS ignores a changed one. */
function renderTileLayer({ urlTemplate, isVisible }: MapTileLayer): Overlay {
  return <UrlTile key={urlTemplate} urlTemplate={urlTemplate} opacity={isVisible ? 1 : 0} />;
}

/** Keyed by geometry, because iOS redraws a polygon only when its vertex count changes. */
function renderPolygon({ id, coordinates, holes, ...style }: MapPolygon): Overlay {
  return (
    <Polygon
      key={`${id}:${JSON.stringify(coordinates)}`}
      coordinates={coordinates.map(toLatLng)}
      holes={holes?.map((hole) => hole.map(toLatLng))}
      {...style}
    />
  );
}

/** Dash lengths are in pixels on Android, in points on Apple's map, and in metres on Google's map for iOS. */
function getDotPattern({ coordinates, width }: MapPolyline, camera: MapCamera, isAppleMap: boolean): number[] {
  if (Platform.OS === 'android') return [1, PixelRatio.getPixelSizeForLayoutSize(width)];
  if (isAppleMap) return [1, 2 * width];
  const lengthM = measureDistanceM(coordinates[0], coordinates[coordinates.length - 1]);
  const dotLengthM = Math.max(width * getMetersPerPoint(camera), lengthM / (2 * MAX_DOT_COUNT));
  return [dotLengthM, dotLengthM];
}

export const NativeOverlays = memo(
  function NativeOverlays({
    markers = [],
    polygons = [],
    polylines = [],
    tileLayers = [],
    camera,
    isAppleMap,
    onMarkerPress,
    onMarkerDragEnd,
  }: NativeOverlaysProps): ReactElement {
    const handleMarkerPress = useStableCallback((markerId: string) => onMarkerPress?.(markerId));
    const overlays = [
      ...useMountedTileLayers(tileLayers).map(renderTileLayer),
      ...polygons.map(renderPolygon),
      ...polylines.map((polyline, index) => (
        <Polyline
          key={`${polyline.id}:${index}`}
          coordinates={polyline.coordinates.map(toLatLng)}
          strokeColor={polyline.color}
          strokeWidth={polyline.width}
          lineDashPattern={polyline.isDotted ? getDotPattern(polyline, camera, isAppleMap) : undefined}
          zIndex={index + 1}
        />
      )),
      ...markers.map((marker) => (
        <NativeMarker
          key={`${marker.id}:${marker.image}`}
          {...marker}
          zIndex={marker.isRaised ? 1 : 0}
          onPress={handleMarkerPress}
          onDragEnd={marker.isDraggable ? onMarkerDragEnd : undefined}
        />
      )),
    ];
    return <AppendOnlyChildren overlays={overlays} />;
  },
  (_previousProps, { isFrozen }) => isFrozen,
);
