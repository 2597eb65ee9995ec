export const MAP_LAYERS = ['traffic', 'incidents', 'radar', 'roadConditions'] as const;

export type MapLayer = (typeof MAP_LAYERS)[number];

export const MAP_LAYER_STYLES = {
  traffic: { label: 'Traffic', icon: 'traffic-light', description: 'Live road speeds', isUsOnly: false },
  incidents: { label: 'Incidents', icon: 'alert', description: 'Spotters and agencies', isUsOnly: false },
  radar: { label: 'Radar', icon: 'radar', description: 'Rain and snow, last hour', isUsOnly: true },
  roadConditions: {
    label: 'Road Conditions',
    icon: 'road-variant',
    description: 'Hazards, next 3 hours',
    isUsOnly: true,
  },
} as const satisfies Record<MapLayer, object>;
