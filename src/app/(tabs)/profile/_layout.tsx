import type { ReactElement } from 'react';

import { TabStack } from '@/components/navigation/TabStack';

export default function ProfileLayout(): ReactElement {
  return <TabStack title="Profile" />;
}
