import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, EmptyState, LoadingRow, ScrollScreen } from '@/components/ui';
import { describeFailure } from '@/lib/api/errorMessages';
import { classifyError } from '@/lib/api/errors';
import type { Incident } from '@/lib/api/generated';
import { returnToMap } from '@/lib/navigation';
import { useIncident } from '@/lib/queries/incidents';

interface IncidentLoaderProps {
  incidentId: string;
  renderIncident: (incident: Incident) => ReactElement;
}

/** Fills the screen with the loading and failure states of an incident that a route names by id. */
export function IncidentLoader({ incidentId, renderIncident }: IncidentLoaderProps): ReactElement {
  const { data, error, isFetching, refetch } = useIncident(incidentId);
  if (data) {
    return renderIncident(data);
  }
  if (isFetching) {
    return (
      <ScrollScreen>
        <Card isPadded={false}>
          <LoadingRow />
        </Card>
      </ScrollScreen>
    );
  }

  // Without an error, the query is paused because the device is offline.
  const failure = error ? classifyError(error) : ({ code: 'network_error' } as const);
  // A malformed id in a link is `invalid_request`.
  if (failure.code === 'not_found' || failure.code === 'invalid_request') {
    return (
      <EmptyState
        icon="map-marker-off"
        title="Incident not found"
        message="It has been removed, or the link is incomplete."
        action={{ label: 'Back to the map', onPress: returnToMap }}
        style={styles.screen}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="caution"
      title="Couldn't load this incident"
      message={describeFailure(failure)}
      action={{ label: 'Retry', onPress: () => void refetch() }}
      style={styles.screen}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
