import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { AppEffects } from '@/components/AppEffects';
import { CloseButton } from '@/components/navigation/CloseButton';
import { ToastHost } from '@/components/ui';
import { HEADER_OPTIONS, NAVIGATION_THEME } from '@/constants/navigationTheme';
import { colors } from '@/constants/theme';

export { RecoveryScreen as ErrorBoundary } from '@/components/RecoveryScreen';

/** Puts the tabs under any screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

const MODAL_OPTIONS = { presentation: 'modal', headerBackVisible: false, headerLeft: () => <CloseButton /> } as const;

export default function RootLayout(): ReactElement {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <AppEffects />
      <Stack screenOptions={HEADER_OPTIONS}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="search" options={{ headerShown: false, animation: 'fade' }} />
        <Stack.Screen name="drive" options={{ headerShown: false, animation: 'fade', gestureEnabled: false }} />
        <Stack.Screen name="incident/[id]/index" options={{ title: 'Incident', animation: 'fade' }} />
        <Stack.Screen name="incident/[id]/edit" options={{ ...MODAL_OPTIONS, title: 'Edit report' }} />
        <Stack.Screen name="alert/[id]" options={{ ...MODAL_OPTIONS, title: 'Alert' }} />
        <Stack.Screen name="report" options={{ ...MODAL_OPTIONS, title: 'Report' }} />
        <Stack.Screen name="auth/display-name" options={{ ...MODAL_OPTIONS, title: 'Display name' }} />
        <Stack.Screen
          name="auth/sign-in"
          options={{
            ...MODAL_OPTIONS,
            title: '',
            headerTransparent: true,
            headerLeft: () => <CloseButton color={colors.white} />,
          }}
        />
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
