import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IncidentIcon } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { describeError } from '@/lib/api/errorMessages';
import type { VoteKind } from '@/lib/api/generated';
import { getHazardLabel } from '@/lib/drive/driveState';
import { VOTE_PROMPT_DURATION_MS, type VotePrompt } from '@/lib/drive/useVotePrompt';
import { playSuccessHaptic } from '@/lib/haptics';
import { useIncident, useVote } from '@/lib/queries/incidents';
import { showToast } from '@/lib/toast';

import { DriveCard } from './DriveCard';
import { DriveCardHeader } from './DriveCardHeader';

/** The toast covers the card of what is ahead, so it stays only briefly. */
const THANKS_DURATION_MS = 1500;
const TITLES = { passed: 'Is it still there?', duplicate: 'Already reported' } as const;

export function VotePromptCard({ incident, reason, onClose }: VotePrompt & { onClose: () => void }): ReactElement {
  const vote = useVote();
  const isOwn = useIncident(incident.id).data?.isOwn ?? false;

  async function castVote(kind: VoteKind): Promise<void> {
    onClose();
    try {
      await vote.mutateAsync({ incidentId: incident.id, kind });
      playSuccessHaptic();
      showToast({ message: 'Thanks for the update', durationMs: THANKS_DURATION_MS });
    } catch (error) {
      showToast({ message: describeError(error), tone: 'poor' });
    }
  }

  return (
    <DriveCard countdownMs={VOTE_PROMPT_DURATION_MS}>
      <DriveCardHeader
        leading={<IncidentIcon type={incident.type} size={56} />}
        title={isOwn ? 'You already reported this' : TITLES[reason]}
        detail={getHazardLabel(incident)}
      />
      <View style={styles.buttons}>
        {reason === 'passed' ? (
          <Button
            size="large"
            variant="secondary"
            label="Dismiss"
            onPress={() => castVote('dismiss')}
            style={styles.button}
          />
        ) : (
          <Button size="large" variant="secondary" label="Close" onPress={onClose} style={styles.button} />
        )}
        {!isOwn && <Button size="large" label="Confirm" onPress={() => castVote('confirm')} style={styles.button} />}
      </View>
    </DriveCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: 0 },
});
