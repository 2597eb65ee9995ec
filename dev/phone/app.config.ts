import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Ambermile',
  slug: 'ambermile',
  scheme: 'ambermile',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  extra: { hasIosMapsKey: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY) },
};

export default config;
