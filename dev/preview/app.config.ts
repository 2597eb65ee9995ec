import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Ambermile',
  slug: 'ambermile',
  scheme: 'ambermile',
  version,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
