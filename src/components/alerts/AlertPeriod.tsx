import { isAfter } from 'date-fns/isAfter';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow } from '@/components/ui';
import type { Alert } from '@/lib/api/generated';
import { formatDayAndTime } from '@/lib/formatting';
import { useNow } from '@/lib/hooks/useNow';

export function AlertPeriod({ alert, isActive }: { alert: Alert; isActive: boolean }): ReactElement {
  const now = useNow();
  const startLabel = isAfter(alert.start, now) ? 'Starts' : 'Started';
  const inactiveEndLabel = isAfter(alert.end, now) ? 'Was due to end' : 'Ended';
  return (
    <Card isPadded={false} style={styles.card}>
      <View accessible style={styles.half}>
        <ListRow icon="clock-outline" title={formatDayAndTime(alert.start, now)} subtitle={startLabel} />
      </View>
      <View accessible style={styles.half}>
        <ListRow
          icon="timer-sand"
          title={formatDayAndTime(alert.end, now)}
          subtitle={isActive ? 'Ends' : inactiveEndLabel}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1, flexBasis: 164 },
});
