import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import type { Coordinate } from '@/lib/geo';

interface PreviewMarkerProps extends Coordinate {
  map: MapLibreMap;
  zIndex: number;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
  children: ReactNode;
}

export function PreviewMarker({ map, lat, lng, zIndex, onDragEnd, children }: PreviewMarkerProps): ReactElement {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    // MapLibre would otherwise label the element as a button of its own.
    element.role = 'none';
    element.ariaLabel = '';
    return new Marker({ element });
  });

  useEffect(() => {
    marker.getElement().style.setProperty('z-index', String(zIndex));
    marker.setLngLat({ lat, lng }).addTo(map);
    return () => void marker.remove();
  }, [map, marker, lat, lng, zIndex]);

  useEffect(() => {
    marker.setDraggable(onDragEnd !== undefined);
    return marker.on('dragend', () => onDragEnd?.({ ...marker.getLngLat().wrap() })).unsubscribe;
  }, [marker, onDragEnd]);

  return createPortal(children, marker.getElement());
}
