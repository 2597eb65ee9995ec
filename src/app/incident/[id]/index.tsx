import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IncidentLoader } from '@/components/incidents/IncidentLoader';
import { IncidentRedirect } from '@/components/incidents/IncidentRedirect';

export default function IncidentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IncidentLoader incidentId={id} renderIncident={(incident) => <IncidentRedirect incident={incident} />} />;
}
