import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Banner, Button, ConfirmDialog, Hint } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { FAILURE_MESSAGES } from '@/lib/api/errorMessages';
import type { IncidentDetail } from '@/lib/hooks/useIncidentDetail';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useDeleteIncident } from '@/lib/queries/incidents';
import { isEditWindowOpen } from '@/lib/reports/rules';
import { showToast } from '@/lib/toast';

interface ReporterActionsProps {
  incident: IncidentDetail;
  onDeleted: () => void;
}

export function ReporterActions({ incident, onDeleted }: ReporterActionsProps): ReactElement {
  const isOnline = useIsOnline();
  const deletion = useDeleteIncident(incident.id);
  const [isEditRefused, setIsEditRefused] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openEditor(): void {
    if (isEditWindowOpen(incident, new Date())) {
      router.navigate(`/incident/${incident.id}/edit`);
    } else {
      setIsEditRefused(true);
    }
  }

  function deleteReport(): void {
    deletion.mutate(undefined, {
      onSettled: () => setIsDialogVisible(false),
      onSuccess: () => {
        showToast({ message: 'Report deleted' });
        onDeleted();
      },
    });
  }

  return (
    <>
      {isEditRefused && <Banner icon="lock-clock" message={FAILURE_MESSAGES.edit_window_closed} />}
      <ErrorBanner error={deletion.error} />
      <View style={styles.row}>
        {incident.status === 'active' && (
          <Button
            variant="secondary"
            icon="pencil"
            label="Edit"
            disabled={!isOnline}
            style={styles.button}
            onPress={openEditor}
          />
        )}
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label="Delete"
          disabled={!isOnline}
          style={styles.button}
          onPress={() => setIsDialogVisible(true)}
        />
      </View>
      {!isOnline && <Hint icon="cloud-off-outline" message="You're offline. Reconnect to make changes." />}
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        isLoading={deletion.isPending}
        title="Delete this report?"
        message="It leaves the map for every driver. This can't be undone."
        confirmLabel="Delete report"
        onConfirm={deleteReport}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
