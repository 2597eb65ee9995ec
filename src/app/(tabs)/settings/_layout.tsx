import type { ReactElement } from 'react';

import { TabStack } from '@/components/navigation/TabStack';

export const unstable_settings = { anchor: 'index' };

export default function SettingsLayout(): ReactElement {
  return <TabStack title="Settings" />;
}
