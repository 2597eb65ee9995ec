import type { IncidentSummary } from '@/lib/api/generated';
import { getBoundingBoxAround, type BoundingBox } from '@/lib/geo';
import { mergeCachedAnswers } from '@/lib/map/cachedIncidents';

import { createIncident, getPoint } from './fixtures';

const NARROW_BOX = getBoundingBoxAround(getPoint(0), 1000);
const WIDE_BOX = getBoundingBoxAround(getPoint(0), 10_000);
const nearIncident = createIncident(getPoint(0));
const farIncident = createIncident(getPoint(5000));

function createAnswer(
  bbox: BoundingBox,
  updatedAtMs: number,
  incidents: IncidentSummary[],
  totalCount = incidents.length,
) {
  return { bbox, updatedAtMs, incidents, totalCount, isProviderDataStale: false };
}

test('answers a viewport from a wider answer', () => {
  const answers = [createAnswer(WIDE_BOX, 1, [nearIncident, farIncident])];

  expect(mergeCachedAnswers(answers, NARROW_BOX)).toEqual({
    incidents: [nearIncident],
    updatedAtMs: 1,
    isComplete: true,
  });
});

test('drops an incident that a newer answer for its area omits', () => {
  const answers = [createAnswer(WIDE_BOX, 1, [nearIncident, farIncident]), createAnswer(NARROW_BOX, 2, [])];

  expect(mergeCachedAnswers(answers, WIDE_BOX).incidents).toEqual([farIncident]);
});

test('reports the age of the oldest answer that it uses', () => {
  const answers = [createAnswer(NARROW_BOX, 2, [nearIncident]), createAnswer(WIDE_BOX, 1, [farIncident])];

  expect(mergeCachedAnswers(answers, WIDE_BOX).updatedAtMs).toBe(1);
});

test('a narrower answer is incomplete', () => {
  expect(mergeCachedAnswers([createAnswer(NARROW_BOX, 1, [nearIncident])], WIDE_BOX).isComplete).toBe(false);
});

test('a capped answer is incomplete', () => {
  expect(mergeCachedAnswers([createAnswer(WIDE_BOX, 1, [nearIncident], 900)], NARROW_BOX).isComplete).toBe(false);
});
