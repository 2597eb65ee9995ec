import { differenceInHours } from 'date-fns/differenceInHours';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hint, MetricTile } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatClockTime, formatDayAndTime } from '@/lib/formatting';
import type { IncidentDetail } from '@/lib/hooks/useIncidentDetail';
import { useNow } from '@/lib/hooks/useNow';

const MAX_HOURS_WITHOUT_DATE = 12;

/** `sentence` spells out an expiry that does not fit the tile. */
function describeExpiry(incident: IncidentDetail, now: Date): { value: string; label: string; sentence?: string } {
  const { status, expiresAt } = incident;
  if (status !== 'active') {
    return { value: 'Ended', label: 'Status' };
  }
  if (!expiresAt) {
    return { value: 'Ongoing', label: 'Status', sentence: 'Until further notice' };
  }
  if (differenceInHours(expiresAt, now) < MAX_HOURS_WITHOUT_DATE) {
    return { value: formatClockTime(expiresAt), label: 'Expires' };
  }
  return { value: format(expiresAt, 'MMM d'), label: 'Expires', sentence: `Until ${formatDayAndTime(expiresAt, now)}` };
}

export function IncidentMetrics({ incident }: { incident: IncidentDetail }): ReactElement {
  const expiry = describeExpiry(incident, useNow());
  return (
    <>
      <View style={styles.row}>
        <MetricTile icon="thumb-up" tone="good" value={incident.confirmCount} label="Confirms" />
        <MetricTile icon="thumb-down" tone="neutral" value={incident.dismissCount} label="Dismisses" />
        <MetricTile icon="timer-sand" value={expiry.value} label={expiry.label} />
      </View>
      {!!expiry.sentence && <Hint icon="calendar-clock" message={expiry.sentence} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
