import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { formatAge } from '@/lib/formatting';
import type { IncidentDetail } from '@/lib/hooks/useIncidentDetail';
import { useNow } from '@/lib/hooks/useNow';
import { preventLineBreaks } from '@/lib/preventLineBreaks';
import { MAX_NOTE_LENGTH } from '@/lib/validation';

function getAuthorName({ source, isOwn, reporterName, attribution }: IncidentDetail): string {
  if (source === 'provider') {
    return attribution ?? 'a road agency';
  }
  return isOwn ? 'you' : (reporterName ?? 'a driver');
}

/** The incident's text, with its author and age. */
export function IncidentDescription({ incident }: { incident: IncidentDetail }): ReactElement {
  const now = useNow();
  const text = incident.description ?? incident.note;
  const age = preventLineBreaks(formatAge(incident.createdAt, now));

  return (
    <Card style={styles.card}>
      {!!text && <Text variant={text.length > MAX_NOTE_LENGTH ? 'body' : 'paragraph'}>{text}</Text>}
      <Text variant="secondary">
        {incident.source === 'community' ? 'Spotted by ' : 'Reported by '}
        <Text variant="secondary" weight="semiBold" color={colors.textPrimary}>
          {getAuthorName(incident)}
        </Text>
        {` · ${age}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, borderLeftWidth: 3, borderColor: colors.accent },
});
