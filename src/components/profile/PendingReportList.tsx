import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, IconButton, IncidentIcon, ListGroup, ListRow } from '@/components/ui';
import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import { colors, spacing } from '@/constants/theme';
import type { PendingReport } from '@/lib/reports/pendingReport';
import { describePendingReport } from '@/lib/reports/reportMessages';
import { removeReport, retryReport, usePendingReports, useReportQueueStore } from '@/lib/stores/reportQueue';

/** Renders nothing while the queue is empty. */
export function PendingReportList(): ReactElement | null {
  const reports = usePendingReports();
  if (reports.length === 0) return null;
  return (
    <ListGroup title="Not sent">
      {reports.map((report) => (
        <PendingReportRow key={report.localId} report={report} />
      ))}
    </ListGroup>
  );
}

function PendingReportRow({ report }: { report: PendingReport }): ReactElement {
  const { localId, status, payload } = report;
  const isSending = useReportQueueStore((state) => state.sendingIds.includes(localId));
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { label } = INCIDENT_TYPE_STYLES[payload.type];
  const existingId = report.lastFailure?.existingId;

  const actions = (
    <View style={styles.actions}>
      {status === 'failed' && <Button variant="text" size="small" label="Retry" onPress={() => retryReport(localId)} />}
      {!!existingId && (
        <Button variant="text" size="small" label="View" onPress={() => router.navigate(`/incident/${existingId}`)} />
      )}
      <IconButton
        icon="trash-can-outline"
        label={`Discard ${label}`}
        color={colors.textSecondary}
        disabled={isSending}
        onPress={() => setIsDialogVisible(true)}
      />
    </View>
  );

  return (
    <>
      <ListRow
        title={label}
        subtitle={isSending ? 'Sending…' : describePendingReport(report)}
        subtitleColor={status === 'queued' ? colors.caution : colors.poor}
        leading={<IncidentIcon type={payload.type} />}
        trailing={actions}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title="Discard this report?"
        message="It hasn't been posted, and won't be."
        confirmLabel="Discard"
        onConfirm={() => removeReport(localId)}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets extend into the row's padding.
  actions: { flexDirection: 'row', marginVertical: -spacing.xs, marginHorizontal: -spacing.sm },
});
