import { Map as MapLibreMap, type CameraOptions, type MapMouseEvent, type MapTouchEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { DEFAULT_MOVE_DURATION_MS } from '@/lib/map/camera';
import type { MapCamera, MapProps } from '@/lib/services/map';

import { baseMapUrl } from './baseMapData';
import { PreviewOverlays } from './PreviewOverlays';
import { createPreviewStyle } from './previewStyle';

/** MapLibre counts zoom levels for 512 px tiles, and the app for 256 px tiles. */
const ZOOM_OFFSET = 1;
const LONG_PRESS_DELAY_MS = 500;
/** The layout rules that MapLibre needs. Metro serves no imported style sheet under `--no-dev`. */
const STYLE_SHEET = `
  .maplibregl-canvas { position: absolute; touch-action: none }
  .maplibregl-marker { position: absolute; top: 0; left: 0 }`;

function toCameraOptions({ center, zoom, headingDeg = 0, pitchDeg = 0 }: MapCamera): CameraOptions {
  return { center: [center.lng, center.lat], zoom: zoom - ZOOM_OFFSET, bearing: headingDeg, pitch: pitchDeg };
}

function isOnBaseMap(event: MapMouseEvent | MapTouchEvent): boolean {
  return event.originalEvent.target === event.target.getCanvas();
}

function addListeners(map: MapLibreMap, getProps: () => MapProps): void {
  map.on('load', () => getProps().onLoad?.());
  map.on('movestart', ({ originalEvent }) => originalEvent && getProps().onGestureStart?.());
  map.on('moveend', () => {
    // A padding change ends as a move too, just before the move to the next camera starts.
    queueMicrotask(() => {
      if (map.isMoving()) return;
      getProps().onCameraSettle?.({ center: { ...map.getCenter().wrap() }, zoom: map.getZoom() + ZOOM_OFFSET });
    });
  });
  map.on('click', (event) => isOnBaseMap(event) && getProps().onPress?.({ ...event.lngLat.wrap() }));

  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  for (const type of ['mousedown', 'touchstart'] as const) {
    map.on(type, (event) => {
      clearTimeout(longPressTimer);
      if (!isOnBaseMap(event)) return;
      longPressTimer = setTimeout(() => getProps().onLongPress?.({ ...event.lngLat.wrap() }), LONG_PRESS_DELAY_MS);
    });
  }
  for (const type of ['mouseup', 'touchend', 'dragstart', 'zoomstart', 'remove']) {
    map.on(type, () => clearTimeout(longPressTimer));
  }

  // Browser tests wait on `aria-busy` for the map to be drawn and at rest.
  map.on('render', () => (map.getContainer().ariaBusy = 'true'));
  map.on('idle', () => (map.getContainer().ariaBusy = 'false'));
}

/** The browser's stand-in for react-native-maps. */
export function PreviewMap(props: MapProps): ReactElement {
  const { camera, padding } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const getProps = useEffectEvent(() => props);
  const getMoveDurationMs = useEffectEvent(() => (isStyleLoaded ? (camera.durationMs ?? DEFAULT_MOVE_DURATION_MS) : 0));

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = new MapLibreMap({
      ...toCameraOptions(getProps().camera),
      container: containerRef.current,
      attributionControl: false,
      fadeDuration: 0,
      dragRotate: false,
      dragPan: !getProps().isLocked,
      scrollZoom: !getProps().isLocked,
      doubleClickZoom: !getProps().isLocked,
    });
    let isRemoved = false;
    addListeners(newMap, () => getProps());
    newMap.on('style.load', () => setIsStyleLoaded(true));
    void baseMapUrl.then((url) => {
      if (url === null) newMap.getContainer().ariaBusy = 'false';
      else if (!isRemoved) newMap.setStyle(createPreviewStyle(url));
    });
    setMap(newMap);
    return () => {
      isRemoved = true;
      newMap.remove();
    };
  }, []);

  useEffect(() => {
    map?.setPadding({ ...padding, left: 0, right: 0 });
  }, [map, padding]);

  useEffect(() => {
    map?.easeTo({ ...toCameraOptions(camera), duration: getMoveDurationMs(), easing: (progress) => progress });
  }, [map, camera]);

  return (
    <div
      ref={containerRef}
      data-testid="preview-map"
      aria-busy
      style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}
    >
      <style>{STYLE_SHEET}</style>
      {map && isStyleLoaded && <PreviewOverlays map={map} {...props} />}
    </div>
  );
}
