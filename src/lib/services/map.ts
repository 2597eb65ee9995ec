import type { ComponentType } from 'react';

import type { IncidentSource, IncidentType, ReportType, RoadCondition } from '@/lib/api/generated';
import type { Coordinate } from '@/lib/geo';

export interface MapCamera {
  /** The point in the middle of the unpadded area. */
  center: Coordinate;
  /** The Web Mercator zoom level for 256 px tiles. */
  zoom: number;
  headingDeg?: number;
  pitchDeg?: number;
  /** The duration of the move to this camera. */
  durationMs?: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** The heights, in points, that controls and sheets cover. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** The counts that have a cluster image. From 10 up, the image reads "at least". */
export const CLUSTER_SIZES = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100] as const;

/** The name of an image in `assets/markers`. */
export type MarkerImageName =
  | `${IncidentSource}-${IncidentType}`
  | `${IncidentSource}-${IncidentType}-selected`
  | `pending-${ReportType}`
  | `cluster-${(typeof CLUSTER_SIZES)[number]}`
  | `road-${RoadCondition | 'unknown'}`
  | 'destination';

export interface MapMarker extends Coordinate {
  id: string;
  /** Drawn centred on the coordinate. */
  image: MarkerImageName;
  accessibilityLabel: string;
  isDraggable?: boolean;
  /** Draws the marker above the others. */
  isRaised?: boolean;
}

export interface MapPolygon {
  id: string;
  coordinates: Coordinate[];
  holes?: Coordinate[][];
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

/** Later polylines are drawn above earlier ones. */
export interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  color: string;
  width: number;
  isDotted?: boolean;
}

export interface MapTileLayer {
  /** Holds `{z}`, `{x}` and `{y}`; the tiles are 256 px and carry their own transparency. */
  urlTemplate: string;
  /** A hidden layer is preloaded where the platform can, so that showing it does not flicker. */
  isVisible: boolean;
}

export interface MapOverlays {
  markers?: MapMarker[];
  polygons?: MapPolygon[];
  polylines?: MapPolyline[];
  tileLayers?: MapTileLayer[];
}

export interface MapProps extends MapOverlays {
  /** The map starts here, and moves whenever it receives a different object. Gestures move it freely. */
  camera: MapCamera;
  size: MapSize;
  padding: MapPadding;
  showsTraffic?: boolean;
  /** Shows the device's position as the platform's blue dot. */
  showsPosition?: boolean;
  /** Turns off panning and zooming. A draggable marker stays draggable. */
  isLocked?: boolean;
  /** Called when the base map has been drawn. */
  onLoad?: () => void;
  onGestureStart?: () => void;
  onCameraSettle?: (camera: MapCamera) => void;
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  onMarkerPress?: (markerId: string) => void;
  onMarkerDragEnd?: (coordinate: Coordinate) => void;
}

/** Fills its parent. Screens use it through `MapCanvas`. */
export type MapComponent = ComponentType<MapProps>;
