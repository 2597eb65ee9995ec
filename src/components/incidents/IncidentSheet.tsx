import type { ReactElement } from 'react';

import { Banner, IncidentIcon, Sheet, SheetHeader } from '@/components/ui';
import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import type { IncidentStatus, IncidentSummary } from '@/lib/api/generated';
import { joinDetails } from '@/lib/formatting';
import { measureDistanceM } from '@/lib/geo';
import { useIncidentDetail } from '@/lib/hooks/useIncidentDetail';
import { preventLineBreaks } from '@/lib/preventLineBreaks';
import { usePosition } from '@/lib/stores/position';
import { useUnits } from '@/lib/stores/settings';
import { formatDistance } from '@/lib/units';

import { IncidentDescription } from './IncidentDescription';
import { IncidentMetrics } from './IncidentMetrics';
import { ReporterActions } from './ReporterActions';
import { VoteActions } from './VoteActions';

const SOURCE_LABELS = { community: 'Community report', provider: 'Road agency' } as const;

const INACTIVE_MESSAGES: Record<Exclude<IncidentStatus, 'active'>, string> = {
  expired: 'No longer active. It has expired.',
  dismissed: 'No longer active. Drivers say it has cleared.',
  deleted: 'No longer active. It has been removed.',
};

interface IncidentSheetProps {
  summary: IncidentSummary;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

/** Incident Detail. It shows `summary` at once, also offline, and the full incident when that has loaded. */
export function IncidentSheet({ summary, onClose, onHeightChange }: IncidentSheetProps): ReactElement {
  const incident = useIncidentDetail(summary);
  const position = usePosition();
  const units = useUnits();
  const distance = position && preventLineBreaks(`${formatDistance(measureDistanceM(position, incident), units)} away`);
  const { status } = incident;

  return (
    <Sheet onClose={onClose} onHeightChange={onHeightChange}>
      <SheetHeader
        title={INCIDENT_TYPE_STYLES[incident.type].label}
        subtitle={joinDetails(SOURCE_LABELS[incident.source], distance)}
        leading={<IncidentIcon type={incident.type} source={incident.source} size={52} />}
        onClose={onClose}
      />
      <IncidentDescription incident={incident} />
      <IncidentMetrics incident={incident} />
      {status !== 'active' && <Banner icon="history" tone="neutral" message={INACTIVE_MESSAGES[status]} />}
      {status === 'active' && !incident.isOwn && <VoteActions incident={incident} />}
      {status !== 'deleted' && incident.isOwn && <ReporterActions incident={incident} onDeleted={onClose} />}
    </Sheet>
  );
}
