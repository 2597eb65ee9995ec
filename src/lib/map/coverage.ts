import { decode } from '@mapbox/polyline';

import usOutline from '@/assets/data/us-outline.json';
import { splitAtAntimeridian, type BoundingBox } from '@/lib/geo';
import { intersectsMultiPolygon } from '@/lib/polygons';

const US_POLYGONS = usOutline.polygons.map((rings) => rings.map((ring) => decode(ring, usOutline.precision)));

/** Whether `bbox` touches the 50 states, DC or their coastal waters. */
export function intersectsUs(bbox: BoundingBox): boolean {
  return splitAtAntimeridian(bbox).some((part) => intersectsMultiPolygon(part, US_POLYGONS));
}
