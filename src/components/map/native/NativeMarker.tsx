import { memo, useState, type ReactElement } from 'react';
import { Image, Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { MARKER_IMAGES } from '@/assets/markers';
import type { MapMarker, MapProps } from '@/lib/services/map';

import { toCoordinate, toLatLng } from './conversions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface NativeMarkerProps extends MapMarker {
  zIndex: number;
  onPress: MapProps['onMarkerPress'];
  onDragEnd: MapProps['onMarkerDragEnd'];
}

/** Takes the marker's fields as separate props, so that it renders only when one of them changes. */
export const NativeMarker = memo(function NativeMarker({
  id,
  lat,
  lng,
  image,
  accessibilityLabel,
  isDraggable,
  zIndex,
  onPress,
  onDragEnd,
}: NativeMarkerProps): ReactElement {
  const [isPainted, setIsPainted] = useState(false);
  const { source, width, height } = MARKER_IMAGES[image];
  // Android clips a child view, and iOS does not reliably draw `image`.
  const usesChildView = Platform.OS === 'ios';

  return (
    <Marker
      identifier={id}
      coordinate={toLatLng({ lat, lng })}
      anchor={CENTER_ANCHOR}
      image={usesChildView ? undefined : source}
      tracksViewChanges={usesChildView && !isPainted}
      zIndex={zIndex}
      draggable={isDraggable}
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress?.(id)}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinate(nativeEvent.coordinate))}
    >
      {usesChildView && (
        <Image
          source={source}
          style={{ width, height }}
          onLoad={() => requestAnimationFrame(() => setIsPainted(true))}
        />
      )}
    </Marker>
  );
});
