import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { CreditsScreen } from '@/components/settings/CreditsScreen';

export default function CreditsRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Data credits' }} />
      <CreditsScreen />
    </>
  );
}
