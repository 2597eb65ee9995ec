import { useMemo, type ReactElement } from 'react';

import { MiniMap } from '@/components/map/MiniMap';
import { applyOpacity } from '@/constants/theme';
import type { AlertArea } from '@/lib/api/generated';
import { getBoundingBox } from '@/lib/geo';
import type { MapPolygon } from '@/lib/services/map';

const MAP_HEIGHT = 210;

function createPolygons(area: AlertArea, color: string): MapPolygon[] {
  return area.coordinates.map((rings, index) => {
    const [coordinates, ...holes] = rings.map((ring) => ring.map(([lng, lat]) => ({ lat, lng })));
    return {
      id: `area-${index}`,
      coordinates,
      holes,
      fillColor: applyOpacity(color, 0.2),
      strokeColor: color,
      strokeWidth: 2,
    };
  });
}

export function AlertAreaMap({ area, color }: { area: AlertArea; color: string }): ReactElement {
  const polygons = useMemo(() => createPolygons(area, color), [area, color]);
  const target = useMemo(
    () => ({ bbox: getBoundingBox(polygons.flatMap((polygon) => polygon.coordinates)) }),
    [polygons],
  );
  return (
    <MiniMap height={MAP_HEIGHT} accessibilityLabel="Map of the affected area" target={target} polygons={polygons} />
  );
}
