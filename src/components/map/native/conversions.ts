import type { Camera, LatLng, Region } from 'react-native-maps';

import { toRadians, wrapBoundingBox, type Coordinate } from '@/lib/geo';
import { getMetersPerPoint, getProjectedCenter, getZoomForSpan } from '@/lib/map/camera';
import type { MapCamera, MapSize } from '@/lib/services/map';

const APPLE_FIELD_OF_VIEW_DEG = 30;

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinate({ latitude, longitude }: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

/** Google's map reads `zoom`, and Apple's reads `altitude`. */
export function toNativeCamera(camera: MapCamera, size: MapSize): Camera {
  const halfHeightM = (size.height / 2) * getMetersPerPoint(camera);
  return {
    center: toLatLng(camera.center),
    heading: camera.headingDeg ?? 0,
    pitch: camera.pitchDeg ?? 0,
    zoom: camera.zoom,
    altitude: halfHeightM / Math.tan(toRadians(APPLE_FIELD_OF_VIEW_DEG / 2)),
  };
}

/** `region` is the unpadded area of a north-up map. */
export function toMapCamera(region: Region, size: MapSize): MapCamera {
  // Android reports a negative `longitudeDelta` across longitude 180.
  const widthDeg = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  const bbox = wrapBoundingBox({
    west: region.longitude - widthDeg / 2,
    east: region.longitude + widthDeg / 2,
    south: region.latitude - region.latitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
  });
  return { center: getProjectedCenter(bbox), zoom: getZoomForSpan(widthDeg, size.width) };
}
