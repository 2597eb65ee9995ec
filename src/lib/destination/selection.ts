import { getNearestTown, type GeocodeResult } from '@/lib/api/generated';
import { roundCoordinate, type Coordinate } from '@/lib/geo';
import { playToggleHaptic } from '@/lib/haptics';
import { CITY_ZOOM } from '@/lib/map/camera';
import { setDestination, useDestinationStore, type Destination } from '@/lib/stores/destination';
import { centerMap, moveCamera, useViewportStore } from '@/lib/stores/viewport';
import { showToast } from '@/lib/toast';

const NEAREST_TOWN_STEP_DEG = 0.01;

export function setDestinationAtTown({ name, region, country, lat, lng }: GeocodeResult): void {
  setDestination({ name, region: region ?? country, lat, lng });
  moveCamera({ center: { lat, lng }, zoom: CITY_ZOOM });
}

async function renameAfterNearestTown(destination: Destination): Promise<void> {
  // A failed request resolves without `data`, and the destination keeps its provisional name.
  const { data } = await getNearestTown({ query: roundCoordinate(destination, NEAREST_TOWN_STEP_DEG) });
  const town = data?.results[0];
  if (!town || useDestinationStore.getState().destination !== destination) return;
  useDestinationStore.setState({
    destination: { ...destination, name: `Near ${town.name}`, region: town.region ?? town.country },
  });
}

/** Sets the destination from a long-press, and offers Undo because that gesture is easy to make by accident. */
export function setDestinationAtPoint({ lat, lng }: Coordinate): void {
  const previousState = useDestinationStore.getState();
  const previousViewport = useViewportStore.getState().viewport;
  const restorePreviousState = (): void => {
    useDestinationStore.setState(previousState);
    if (previousViewport) moveCamera({ center: previousViewport.center, zoom: previousViewport.zoom });
  };

  const destination = { name: 'Dropped pin', region: null, lat, lng };
  setDestination(destination);
  centerMap(destination, 0);
  playToggleHaptic();
  showToast({
    message: 'Destination set',
    icon: 'flag-checkered',
    tone: 'accent',
    action: { label: 'Undo', onPress: restorePreviousState },
  });
  void renameAfterNearestTown(destination);
}
