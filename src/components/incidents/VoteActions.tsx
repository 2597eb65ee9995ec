import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Banner, Button, Hint, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { VoteKind } from '@/lib/api/generated';
import { playSuccessHaptic } from '@/lib/haptics';
import type { IncidentDetail } from '@/lib/hooks/useIncidentDetail';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { openSignIn } from '@/lib/navigation';
import { useVote } from '@/lib/queries/incidents';
import { useCanContribute } from '@/lib/stores/session';

const VOTE_BUTTONS = [
  { kind: 'dismiss', label: 'Dismiss', icon: 'thumb-down-outline', variant: 'secondary' },
  { kind: 'confirm', label: 'Confirm', icon: 'thumb-up', variant: 'primary' },
] as const;

const OWN_VOTE_BANNERS = {
  confirm: { icon: 'check-circle', tone: 'good', message: "Thanks. You confirmed it's still there." },
  dismiss: { icon: 'check-circle', tone: 'neutral', message: "Thanks. You said it's gone." },
} as const;

export function VoteActions({ incident }: { incident: IncidentDetail }): ReactElement {
  const canContribute = useCanContribute();
  const isOnline = useIsOnline();
  const vote = useVote();
  const { ownVote, isVoteLocked } = incident;

  const question = (
    <Text variant="header" role="heading" style={styles.question}>
      Is it still there?
    </Text>
  );

  if (!canContribute) {
    return (
      <>
        {question}
        <Button icon="account-circle" label="Sign in to answer" onPress={openSignIn} />
      </>
    );
  }

  const castVote = (kind: VoteKind): void =>
    vote.mutate({ incidentId: incident.id, kind }, { onSuccess: playSuccessHaptic });

  return (
    <>
      {ownVote ? <Banner {...OWN_VOTE_BANNERS[ownVote]} /> : question}
      <ErrorBanner error={vote.error} />
      {!isVoteLocked && (
        <View style={styles.row}>
          {VOTE_BUTTONS.filter(({ kind }) => kind !== ownVote).map(({ kind, label, icon, variant }) => (
            <Button
              key={kind}
              label={ownVote ? `${label} instead` : label}
              icon={icon}
              variant={ownVote ? 'secondary' : variant}
              disabled={!isOnline || vote.isPending}
              isLoading={vote.isPending && vote.variables.kind === kind}
              style={styles.button}
              onPress={() => castVote(kind)}
            />
          ))}
        </View>
      )}
      {!isVoteLocked && !isOnline && <Hint icon="cloud-off-outline" message="You're offline. Reconnect to answer." />}
      {!isVoteLocked && isOnline && !!ownVote && (
        <Hint icon="information-outline" message="You can change your answer once." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
