import { measureBearingDeg, measureDistanceM, offsetCoordinate, type Coordinate } from '@/lib/geo';
import type { LocationService } from '@/lib/services';

import type { FakeLocation, FakePosition } from './FakeLocation';

const POSITION_INTERVAL_MS = 1000;

/** Returns one position for each second of a drive through `waypoints`. */
export function createDriveTrack(waypoints: Coordinate[], speedMps: number): FakePosition[] {
  return waypoints.slice(1).flatMap((end, index) => {
    const start = waypoints[index];
    const headingDeg = measureBearingDeg(start, end);
    const distanceM = measureDistanceM(start, end);
    const stepCount = Math.round(distanceM / speedMps);
    return Array.from({ length: stepCount }, (_, step) => ({
      ...offsetCoordinate(start, headingDeg, (distanceM * step) / stepCount),
      headingDeg,
      speedMps,
    }));
  });
}

/** Westbound on I-290, past the sample heavy traffic, construction and debris. */
export const SAMPLE_DRIVE_TRACK = createDriveTrack(
  [
    { lat: 41.8757, lng: -87.6517 },
    { lat: 41.87618, lng: -87.6578 },
    { lat: 41.87564, lng: -87.6978 },
    { lat: 41.87428, lng: -87.7091 },
    { lat: 41.87389, lng: -87.7337 },
    { lat: 41.87187, lng: -87.7396 },
    { lat: 41.87157, lng: -87.7612 },
  ],
  25,
);

/** Returns a service that drives `location` along `track` for as long as a `navigation` watch lasts. */
export function replayTrackInDriveMode(location: FakeLocation, track: FakePosition[]): LocationService {
  return {
    getPermission: () => location.getPermission(),
    requestPermission: () => location.requestPermission(),
    getPosition: () => location.getPosition(),
    watchPosition(accuracy, listener) {
      const timers = (accuracy === 'navigation' ? track : []).map((position, index) =>
        setTimeout(() => location.setPosition(position), index * POSITION_INTERVAL_MS),
      );
      const unsubscribe = location.watchPosition(accuracy, listener);
      return () => {
        timers.forEach(clearTimeout);
        unsubscribe();
      };
    },
  };
}
