import type { ReactElement } from 'react';

import { TabStack } from '@/components/navigation/TabStack';

export default function ForecastLayout(): ReactElement {
  return <TabStack title="Driving Forecast" />;
}
