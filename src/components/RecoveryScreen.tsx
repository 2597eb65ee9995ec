import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, ListGroup, ListRow, ScrollScreen } from '@/components/ui';
import { clearCachedData } from '@/lib/queries/persistence';
import { useServices } from '@/lib/services';
import { clearDestination, setRouteViewOpen } from '@/lib/stores/destination';
import { closeMapPanel } from '@/lib/stores/mapPanel';

/** Replaces the whole app after a render error. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  const insets = useSafeAreaInsets();

  useEffect(() => crashReporter.captureError(error), [crashReporter, error]);

  function restartApp(): void {
    // The stores outlive the screens, and would reopen a sheet that caused the error.
    closeMapPanel();
    setRouteViewOpen(false);
    void retry();
  }

  const reset = useMutation({
    mutationFn: () => {
      clearDestination();
      return clearCachedData(queryClient);
    },
    onSettled: restartApp,
  });

  return (
    <ScrollScreen hasBottomInset contentContainerStyle={{ paddingTop: insets.top }}>
      <StatusBar style="light" />
      <EmptyState
        icon="car-wrench"
        title="Something went wrong"
        message="Ambermile couldn't show this screen. Your settings and unsent reports are safe."
        action={{ label: 'Try again', onPress: restartApp }}
        style={styles.summary}
      />
      <ListGroup title="If it keeps happening">
        <ListRow
          icon="broom"
          title="Start fresh"
          subtitle="Clears your destination and the saved weather and incidents"
          trailing={null}
          onPress={() => reset.mutate()}
        />
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
});
