import type { ReactElement } from 'react';

import { Button, IncidentIcon } from '@/components/ui';
import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import type { ReportType } from '@/lib/api/generated';
import { UNDO_DURATION_MS } from '@/lib/drive/useQuickReport';

import { DriveCard } from './DriveCard';
import { DriveCardHeader } from './DriveCardHeader';

export function UndoReportCard({ type, onUndo }: { type: ReportType; onUndo: () => void }): ReactElement {
  return (
    <DriveCard countdownMs={UNDO_DURATION_MS}>
      <DriveCardHeader
        leading={<IncidentIcon type={type} size={56} />}
        title={INCIDENT_TYPE_STYLES[type].label}
        detail="Posting your report"
      />
      <Button size="large" variant="secondary" icon="undo" label="Undo" onPress={onUndo} />
    </DriveCard>
  );
}
