import type { Coordinate } from '@/lib/geo';
import type { LocationRole } from '@/lib/queries/persistence';
import { useDestinationStore } from '@/lib/stores/destination';
import { useMapCenter } from '@/lib/stores/viewport';

import { useOrigin } from './useOrigin';

export const ROLE_LABELS: Record<LocationRole, string> = {
  origin: 'Here',
  mapCenter: 'Map centre',
  destination: 'Destination',
};

export interface RoleLocation {
  role: LocationRole;
  point: Coordinate;
  label: string;
  /** The name that the user chose, which takes precedence over the server's name for `point`. */
  name?: string;
}

/** Resolves `role`, which can come from a link. An unknown role, or a destination that is not set, gives the origin. */
export function useRoleLocation(role: string | undefined): RoleLocation {
  const origin = useOrigin();
  const mapCenter = useMapCenter();
  const destination = useDestinationStore((state) => state.destination);

  if (role === 'mapCenter') return { role, point: mapCenter, label: ROLE_LABELS[role] };
  if (role === 'destination' && destination) {
    return { role, point: destination, label: ROLE_LABELS[role], name: destination.name };
  }
  return { role: 'origin', point: origin.point, label: origin.isMapCenter ? 'Here (map centre)' : ROLE_LABELS.origin };
}
