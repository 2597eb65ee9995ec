import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Provider } from 'react-native-maps';

import { GOOGLE_MAP_STYLE, MAP_COLORS } from '@/constants/mapStyle';
import { useIsForeground } from '@/lib/hooks/useIsForeground';
import type { MapProps } from '@/lib/services/map';

import { toCoordinate, toMapCamera, toNativeCamera } from './conversions';
import { NativeOverlays } from './NativeOverlays';
import { useNativeCamera } from './useNativeCamera';

/**
 * Returns a key that changes whenever the screen regains focus on Android. A covered screen is detached there, and a
 * detached map loses track of the overlays that are added to it or removed from it.
 */
function useMountKey(isFocused: boolean): number {
  const [state, setState] = useState({ isFocused, focusCount: 0 });
  if (state.isFocused !== isFocused) setState({ isFocused, focusCount: state.focusCount + Number(isFocused) });
  return Platform.OS === 'android' ? state.focusCount : 0;
}

export function NativeMap({
  provider,
  camera,
  size,
  padding,
  showsTraffic,
  showsPosition,
  isLocked = false,
  onLoad,
  onGestureStart,
  onCameraSettle,
  onPress,
  onLongPress,
  ...overlayProps
}: MapProps & { provider: Provider }): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [settledCamera, setSettledCamera] = useState(camera);
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const mountKey = useMountKey(isFocused);
  const [readyMountKey, setReadyMountKey] = useState<number | null>(null);
  const isReady = readyMountKey === mountKey;
  const isAppleMap = Platform.OS === 'ios' && provider !== 'google';

  useNativeCamera(mapRef, camera, size, isReady && isVisible);

  return (
    <MapView
      key={mountKey}
      ref={mapRef}
      testID="native-map"
      style={styles.map}
      provider={provider}
      initialCamera={toNativeCamera(isLocked ? camera : settledCamera, size)}
      // Android throws when it receives a padding before the map is ready.
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      customMapStyle={GOOGLE_MAP_STYLE}
      userInterfaceStyle="dark"
      loadingBackgroundColor={MAP_COLORS.land}
      showsTraffic={showsTraffic}
      showsUserLocation={showsPosition}
      showsMyLocationButton={false}
      showsCompass={false}
      showsBuildings={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      scrollEnabled={!isLocked}
      zoomEnabled={!isLocked}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => {
        setReadyMountKey(mountKey);
        // Apple's map has no `onMapLoaded`.
        if (isAppleMap) onLoad?.();
      }}
      onMapLoaded={() => onLoad?.()}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onGestureStart?.()}
      // Apple's map does not report `isGesture`.
      onPanDrag={isAppleMap ? onGestureStart : undefined}
      onRegionChangeComplete={(region) => {
        // A locked map only ever rests on `camera`, and one that has not been laid out reports an empty region.
        if (isLocked || region.longitudeDelta === 0) return;
        const regionCamera = toMapCamera(region, size);
        setSettledCamera(regionCamera);
        onCameraSettle?.(regionCamera);
      }}
      // A marker's press bubbles up to the map.
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onPress?.(toCoordinate(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) => onLongPress?.(toCoordinate(nativeEvent.coordinate))}
    >
      <NativeOverlays {...overlayProps} camera={settledCamera} isAppleMap={isAppleMap} isFrozen={!isVisible} />
    </MapView>
  );
}

const styles = StyleSheet.create({
  // iOS shows this colour, not `loadingBackgroundColor`, until the tiles have loaded.
  map: { position: 'absolute', inset: 0, backgroundColor: MAP_COLORS.land },
});
