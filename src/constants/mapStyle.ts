import type { MapStyleElement } from 'react-native-maps';

export const MAP_COLORS = {
  land: '#1c130d',
  water: '#0e1c26',
  park: '#1b2114',
  minorRoad: '#2a1e15',
  majorRoad: '#3d2d20',
  highway: '#5e452d',
  label: '#94836d',
} as const;

/** The colours of the map provider's traffic tiles, for the legend. */
export const TRAFFIC_COLORS = { free: '#3dbb68', slow: '#fbb424', jammed: '#ef4444' } as const;

/** The colour scales of the server's radar tiles, from light to heavy. */
export const RADAR_COLORS = {
  rain: ['#22a45d', '#7ddc5a', '#fde047', '#fb923c', '#ef4444'],
  snow: ['#4c6fe0', '#8fb0f5', '#ffffff'],
} as const;

export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: MAP_COLORS.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: MAP_COLORS.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: MAP_COLORS.land }] },
  { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: MAP_COLORS.highway }] },
  { featureType: 'administrative.land_parcel', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: MAP_COLORS.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: MAP_COLORS.minorRoad }] },
  { featureType: 'road', elementType: 'labels.icon', stylers: [{ saturation: -100 }, { lightness: -40 }] },
  { featureType: 'road.arterial', elementType: 'geometry', stylers: [{ color: MAP_COLORS.majorRoad }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: MAP_COLORS.highway }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: MAP_COLORS.water }] },
];
