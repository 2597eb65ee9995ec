import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of Android's Back while the screen is focused. The last mounted caller wins. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  // Subscribing again on each render would move this listener ahead of later callers.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (!onBackRef.current) return false;
        onBackRef.current();
        return true;
      });
      return () => subscription.remove();
    }, []),
  );
}
