import type { ReactElement } from 'react';

import { ErrorBanner } from '@/components/ErrorBanner';
import { IncidentDescription } from '@/components/incidents/IncidentDescription';
import { Button, IncidentIcon, LoadingRow, Sheet, SheetHeader } from '@/components/ui';
import { playSuccessHaptic } from '@/lib/haptics';
import { openIncident, returnToMap } from '@/lib/navigation';
import { useIncident, useVote } from '@/lib/queries/incidents';
import { showToast } from '@/lib/toast';

interface DuplicateSheetProps {
  existingId: string;
  onClose: () => void;
}

/** Shows the report that a refused one duplicates, and offers to confirm it or, for the user's own, to view it. */
export function DuplicateSheet({ existingId, onClose }: DuplicateSheetProps): ReactElement {
  const { data: incident, isLoading } = useIncident(existingId);

  return (
    <Sheet hasBackdrop hasBottomInset onClose={onClose}>
      <SheetHeader
        title="Already reported"
        subtitle={incident?.isOwn ? 'Your earlier report is still on the map.' : 'Confirm it to keep it on the map.'}
        leading={incident && <IncidentIcon type={incident.type} size={52} />}
      />
      {isLoading && <LoadingRow />}
      {incident && <IncidentDescription incident={incident} />}
      {incident?.isOwn && <Button icon="map-marker" label="View" onPress={() => openIncident(incident)} />}
      {!isLoading && !incident?.isOwn && <ConfirmButton incidentId={existingId} />}
      <Button variant="secondary" label="Change my report" onPress={onClose} />
    </Sheet>
  );
}

function ConfirmButton({ incidentId }: { incidentId: string }): ReactElement {
  const vote = useVote();

  function confirmIncident(): void {
    vote.mutate(
      { incidentId, kind: 'confirm' },
      {
        onSuccess: () => {
          playSuccessHaptic();
          showToast({ message: 'Report confirmed' });
          returnToMap();
        },
      },
    );
  }

  return (
    <>
      <ErrorBanner error={vote.error} />
      <Button icon="thumb-up" label="Confirm that report" isLoading={vote.isPending} onPress={confirmIncident} />
    </>
  );
}
