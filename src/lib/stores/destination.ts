import * as z from 'zod';

import type { Coordinate } from '@/lib/geo';

import { createPersistedStore } from './createPersistedStore';
import { closeMapPanel } from './mapPanel';
import { useViewportStore, WORLD_CAMERA } from './viewport';

export interface Destination extends Coordinate {
  name: string;
  region: string | null;
}

interface DestinationState {
  destination: Destination | null;
  /** The map centre from before a destination was chosen. It is the origin while the device has no position. */
  fallbackOrigin: Coordinate | null;
  isRouteViewOpen: boolean;
}

const EMPTY_STATE: DestinationState = { destination: null, fallbackOrigin: null, isRouteViewOpen: false };

const coordinateSchema = z.object({ lat: z.number(), lng: z.number() });

export const useDestinationStore = createPersistedStore<DestinationState>(
  {
    name: 'destination',
    version: 1,
    schema: z.object({
      destination: coordinateSchema.extend({ name: z.string(), region: z.string().nullable() }).nullable(),
      fallbackOrigin: coordinateSchema.nullable(),
    }),
  },
  () => EMPTY_STATE,
);

export function setDestination(destination: Destination): void {
  const mapCenter = (useViewportStore.getState().viewport ?? WORLD_CAMERA).center;
  // When one destination replaces another, the map is centred on the first, which is not the origin.
  const fallbackOrigin = useDestinationStore.getState().fallbackOrigin ?? mapCenter;
  useDestinationStore.setState({ destination, fallbackOrigin, isRouteViewOpen: false });
  closeMapPanel();
}

export function clearDestination(): void {
  useDestinationStore.setState(EMPTY_STATE);
}

export function setRouteViewOpen(isRouteViewOpen: boolean): void {
  useDestinationStore.setState({ isRouteViewOpen });
}

/** Formats `destination` as "Oak Park, Illinois". */
export function formatDestination({ name, region }: Destination): string {
  return region && region !== name ? `${name}, ${region}` : name;
}
