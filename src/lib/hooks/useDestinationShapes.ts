import { useMemo } from 'react';

import type { IncidentSummary } from '@/lib/api/generated';
import { createGuidePolylines } from '@/lib/destination/guideLine';
import { useRouteSummary } from '@/lib/queries/route';
import type { MapMarker, MapPolyline } from '@/lib/services/map';
import { useDestinationStore, type Destination } from '@/lib/stores/destination';

import { useOrigin } from './useOrigin';

interface DestinationShapes {
  markers: MapMarker[];
  polylines: MapPolyline[];
  incidents: IncidentSummary[];
}

function createDestinationMarker({ name, lat, lng }: Destination): MapMarker {
  return {
    id: 'destination',
    image: 'destination',
    lat,
    lng,
    accessibilityLabel: `Destination: ${name}`,
    isRaised: true,
  };
}

/** Returns the destination's marker and, in Route view, the guide line with the incidents along it. */
export function useDestinationShapes(): DestinationShapes {
  const { destination, isRouteViewOpen } = useDestinationStore();
  const origin = useOrigin().point;
  const route = useRouteSummary(origin, isRouteViewOpen ? destination : null).data;

  const lineOrigin = isRouteViewOpen ? (route?.origin ?? origin) : null;
  const slowSegments = route?.slowSegments;
  const markers = useMemo(() => (destination ? [createDestinationMarker(destination)] : []), [destination]);
  const polylines = useMemo(
    () => (lineOrigin && destination ? createGuidePolylines(lineOrigin, destination, slowSegments ?? []) : []),
    [lineOrigin, destination, slowSegments],
  );
  return useMemo(() => ({ markers, polylines, incidents: route?.incidents ?? [] }), [markers, polylines, route]);
}
