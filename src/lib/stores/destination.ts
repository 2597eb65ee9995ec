import * as z from 'zod';

import { coordinateSchema, roundCoordinate, type Coordinate } from '@/lib/geo';

import { createPersistedStore } from './createPersistedStore';
import { closeMapPanel } from './mapPanel';
import { usePositionStore } from './position';
import { useViewportStore, WORLD_CAMERA } from './viewport';

export interface Destination extends Coordinate {
  name: string;
  region: string | null;
}

interface DestinationState {
  destination: Destination | null;
  /** The origin from before the destination was chosen. It applies while the device has no position. */
  fallbackOrigin: Coordinate | null;
  /** The origin of the current route request. It is not stored. */
  routeOrigin: Coordinate | null;
  /** True after a restart, so that a stored destination does not cover the map's buttons. */
  isPanelCollapsed: boolean;
  isRouteViewOpen: boolean;
}

const EMPTY_STATE: DestinationState = {
  destination: null,
  fallbackOrigin: null,
  routeOrigin: null,
  isPanelCollapsed: true,
  isRouteViewOpen: false,
};

/** About 1 km, so that the stored origin does not identify an address. */
const FALLBACK_ORIGIN_STEP_DEG = 0.01;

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
  const origin = usePositionStore.getState().position ?? useDestinationStore.getState().fallbackOrigin ?? mapCenter;
  const fallbackOrigin = roundCoordinate(origin, FALLBACK_ORIGIN_STEP_DEG);
  useDestinationStore.setState({ ...EMPTY_STATE, destination, fallbackOrigin, isPanelCollapsed: false });
  closeMapPanel();
}

export function clearDestination(): void {
  useDestinationStore.setState(EMPTY_STATE);
}

export function setRouteOrigin(routeOrigin: Coordinate): void {
  useDestinationStore.setState({ routeOrigin });
}

export function setPanelCollapsed(isPanelCollapsed: boolean): void {
  useDestinationStore.setState({ isPanelCollapsed });
}

export function setRouteViewOpen(isRouteViewOpen: boolean): void {
  useDestinationStore.setState({ isRouteViewOpen });
}

/** Formats `destination` as "Oak Park, Illinois". */
export function formatDestination({ name, region }: Destination): string {
  return region && region !== name ? `${name}, ${region}` : name;
}
