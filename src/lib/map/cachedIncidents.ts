import type { IncidentSummary } from '@/lib/api/generated';
import { containsBoundingBox, containsCoordinate, type BoundingBox } from '@/lib/geo';
import type { CachedViewportAnswer } from '@/lib/queries/incidentCache';

export interface CachedIncidents {
  incidents: IncidentSummary[];
  /** The time of the oldest answer used; 0 when none was. */
  updatedAtMs: number;
  /** True when one uncapped answer covers the whole box. */
  isComplete: boolean;
}

/** Returns what `answers` for other viewports say about `bbox`. Where they overlap, the newest wins. */
export function mergeCachedAnswers(answers: CachedViewportAnswer[], bbox: BoundingBox): CachedIncidents {
  const incidents = new Map<string, IncidentSummary>();
  const coveredBoxes: BoundingBox[] = [];
  let updatedAtMs = 0;

  for (const answer of [...answers].sort((first, second) => second.updatedAtMs - first.updatedAtMs)) {
    for (const incident of answer.incidents) {
      if (!containsCoordinate(bbox, incident) || incidents.has(incident.id)) continue;
      // A newer answer for the same area omits the incident, so it has ended.
      if (coveredBoxes.some((coveredBox) => containsCoordinate(coveredBox, incident))) continue;
      incidents.set(incident.id, incident);
      updatedAtMs = answer.updatedAtMs;
    }
    if (answer.totalCount > answer.incidents.length) continue;
    if (containsBoundingBox(answer.bbox, bbox)) {
      return { incidents: [...incidents.values()], updatedAtMs: answer.updatedAtMs, isComplete: true };
    }
    coveredBoxes.push(answer.bbox);
  }
  return { incidents: [...incidents.values()], updatedAtMs, isComplete: false };
}
