import type { ReactElement } from 'react';

import { TabStack } from '@/components/navigation/TabStack';

export default function WeatherLayout(): ReactElement {
  return <TabStack title="Weather Station" hasHeader={false} />;
}
