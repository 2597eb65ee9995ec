import type { ReactElement } from 'react';

import { TabStack } from '@/components/navigation/TabStack';

export default function MapLayout(): ReactElement {
  return <TabStack title="Map" hasHeader={false} />;
}
