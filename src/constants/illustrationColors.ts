import type { DayPeriod } from '@/lib/api/generated';

export interface ScenePalette {
  /** Zenith, middle and horizon. White text has a contrast of 4.5 or more on the first two. */
  sky: [string, string, string];
  /** Far, middle and near. */
  hills: [string, string, string];
}

export const CLEAR_PALETTES: Record<DayPeriod, ScenePalette> = {
  dawn: { sky: ['#1b2347', '#6a5582', '#f6b27a'], hills: ['#7a5a72', '#3f2f49', '#20171f'] },
  day: { sky: ['#123f78', '#28629e', '#b4d6e6'], hills: ['#5f8ba6', '#37605c', '#22301f'] },
  dusk: { sky: ['#22152f', '#853d42', '#f4a640'], hills: ['#7d4644', '#40252e', '#211517'] },
  night: { sky: ['#060918', '#131c3d', '#35406e'], hills: ['#1f274b', '#14182f', '#0f0e18'] },
};

export const OVERCAST_PALETTES: Record<DayPeriod, ScenePalette> = {
  dawn: { sky: ['#1e2238', '#524b68', '#c98f68'], hills: ['#67535f', '#382c3b', '#1f171c'] },
  day: { sky: ['#2a3644', '#536476', '#a5b1b9'], hills: ['#667682', '#3e4b50', '#222623'] },
  dusk: { sky: ['#201b2c', '#564150', '#b97a52'], hills: ['#5e4448', '#35252c', '#1e1517'] },
  night: { sky: ['#0b0e18', '#222839', '#5c5058'], hills: ['#33313f', '#1e1d29', '#131015'] },
};

export const ILLUSTRATION_COLORS = {
  sun: '#ffe9b8',
  moon: '#e8ecfa',
  asphalt: '#352d30',
  snow: '#dfe8f7',
  rain: '#c4dcf5',
} as const;
