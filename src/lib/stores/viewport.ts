import * as z from 'zod';

import { coordinateSchema, measureWidthDeg, wrapDegrees, type BoundingBox, type Coordinate } from '@/lib/geo';
import type { CameraTarget } from '@/lib/map/camera';
import type { MapCamera } from '@/lib/services/map';

import { createPersistedStore } from './createPersistedStore';
import { usePositionStore } from './position';

export interface Viewport {
  center: Coordinate;
  zoom: number;
  bbox: BoundingBox;
}

interface ViewportState {
  /** What the Map screen last showed; null before its first layout. */
  viewport: Viewport | null;
  /** The latest `moveCamera` request since the app started. */
  cameraTarget: CameraTarget | null;
}

export const WORLD_CAMERA: MapCamera = { center: { lat: 30, lng: -45 }, zoom: 2 };

/** A change under this fraction of the viewport's width is rounding noise from the native map. */
const MIN_CHANGE_RATIO = 0.005;

const viewportSchema = z.object({
  center: coordinateSchema,
  zoom: z.number(),
  bbox: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
});

export const useViewportStore = createPersistedStore<ViewportState>(
  { name: 'viewport', version: 1, schema: z.object({ viewport: viewportSchema.nullable() }) },
  () => ({ viewport: null, cameraTarget: null }),
);

function isSameArea(first: BoundingBox, second: BoundingBox): boolean {
  const toleranceDeg = measureWidthDeg(first) * MIN_CHANGE_RATIO;
  const edges = ['west', 'south', 'east', 'north'] as const;
  return edges.every((edge) => Math.abs(wrapDegrees(first[edge] - second[edge])) <= toleranceDeg);
}

export function setViewport(viewport: Viewport): void {
  const previousViewport = useViewportStore.getState().viewport;
  if (previousViewport && isSameArea(previousViewport.bbox, viewport.bbox)) return;
  useViewportStore.setState({ viewport });
}

/** Moves the Map screen's camera. The target stays in view above any sheet until the user moves the map. */
export function moveCamera(target: CameraTarget): void {
  useViewportStore.setState({ cameraTarget: { ...target } });
}

/** Centres the Map screen on `center`, and zooms in to `minZoom` if it is further out. */
export function centerMap({ lat, lng }: Coordinate, minZoom: number): void {
  const zoom = Math.max(minZoom, useViewportStore.getState().viewport?.zoom ?? minZoom);
  moveCamera({ center: { lat, lng }, zoom });
}

/** Returns the centre that the Map screen shows, or that it will open on. */
export function useMapCenter(): Coordinate {
  const center = useViewportStore((state) => state.viewport?.center);
  const position = usePositionStore((state) => (center ? null : state.position));
  return center ?? position ?? WORLD_CAMERA.center;
}
