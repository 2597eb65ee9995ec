import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { HEADER_OPTIONS } from '@/constants/navigationTheme';

interface TabStackProps {
  /** The title of the tab's first screen. */
  title: string;
  hasHeader?: boolean;
}

export function TabStack({ title, hasHeader = true }: TabStackProps): ReactElement {
  return (
    <Stack screenOptions={HEADER_OPTIONS}>
      <Stack.Screen name="index" options={{ title, headerShown: hasHeader }} />
    </Stack>
  );
}
