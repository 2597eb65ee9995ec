import type { IconName } from './icons';

interface IncidentTypeStyle {
  label: string;
  icon: IconName;
  color: string;
}

export const INCIDENT_TYPE_STYLES = {
  accident: { label: 'Accident', icon: 'car-emergency', color: '#f87171' },
  heavy_traffic: { label: 'Heavy traffic', icon: 'car-multiple', color: '#fb923c' },
  pothole: { label: 'Pothole', icon: 'car-tire-alert', color: '#c4b5fd' },
  ponding: { label: 'Ponding road', icon: 'waves', color: '#38bdf8' },
  debris: { label: 'Debris', icon: 'package-variant', color: '#d6d3d1' },
  stalled_vehicle: { label: 'Stalled vehicle', icon: 'car-wrench', color: '#fde047' },
  closure: { label: 'Road closure', icon: 'minus-circle', color: '#fb7185' },
  construction: { label: 'Construction', icon: 'traffic-cone', color: '#fbbf24' },
  event: { label: 'Event', icon: 'calendar-star', color: '#5eead4' },
  other: { label: 'Other', icon: 'alert-outline', color: '#a8a29e' },
} as const satisfies Record<string, IncidentTypeStyle>;
