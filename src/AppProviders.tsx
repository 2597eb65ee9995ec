import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FONT_ASSETS } from '@/constants/fonts';
import { colors } from '@/constants/theme';
import { ServicesContext, type Services } from '@/lib/services';
import { startApp, type AppRuntime } from '@/lib/startApp';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the stored state have loaded, then renders `children`. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const startup = startApp(services);
    void startup.then(setRuntime);
    return () => void startup.then((startedRuntime) => startedRuntime.stop());
  }, [services]);

  if (!runtime || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={runtime.queryClient}>
        <GestureHandlerRootView testID="app-root" style={styles.root} onLayout={() => SplashScreen.hide()}>
          {children}
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
