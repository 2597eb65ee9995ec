import usOutline from '@/assets/data/us-outline.json';
import { splitAtAntimeridian, type BoundingBox } from '@/lib/geo';
import { intersectsMultiPolygon } from '@/lib/polygons';

/** Whether `bbox` touches the 50 states, DC or their coastal waters. */
export function intersectsUs(bbox: BoundingBox): boolean {
  return splitAtAntimeridian(bbox).some((part) => intersectsMultiPolygon(part, usOutline.coordinates));
}
