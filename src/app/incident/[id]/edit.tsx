import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IncidentLoader } from '@/components/incidents/IncidentLoader';
import { EditReportForm } from '@/components/report/EditReportForm';

export default function EditIncidentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IncidentLoader incidentId={id} renderIncident={(incident) => <EditReportForm incident={incident} />} />;
}
