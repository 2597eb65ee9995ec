import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AlertDetail } from '@/components/alerts/AlertDetail';

export default function AlertRoute(): ReactElement {
  const { id, role } = useLocalSearchParams<{ id: string; role?: string }>();
  return <AlertDetail key={id} seriesId={id} locationRole={role} />;
}
