import type { ReactElement } from 'react';

import { useDestinationStore } from '@/lib/stores/destination';

import { DestinationPanel } from './DestinationPanel';
import { RouteView } from './RouteView';

interface DestinationSheetProps {
  onHeightChange: (height: number) => void;
}

/** The Map screen's sheet while a destination is set. */
export function DestinationSheet({ onHeightChange }: DestinationSheetProps): ReactElement | null {
  const { destination, isRouteViewOpen } = useDestinationStore();
  if (!destination) return null;
  return isRouteViewOpen ? (
    <RouteView destination={destination} onHeightChange={onHeightChange} />
  ) : (
    <DestinationPanel destination={destination} onHeightChange={onHeightChange} />
  );
}
