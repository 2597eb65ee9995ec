import type { IncidentSummary, ReportType } from '@/lib/api/generated';
import { useExpiringState } from '@/lib/hooks/useExpiringState';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useDriveSettingsStore } from '@/lib/stores/driveSettings';
import { useSession } from '@/lib/stores/session';

export const VOTE_PROMPT_DURATION_MS = 12_000;

export interface VotePrompt {
  incident: Pick<IncidentSummary, 'id' | 'type'>;
  reason: 'passed' | 'duplicate';
}

interface VotePromptControls {
  prompt: VotePrompt | null;
  promptAfterPassing: (incident: IncidentSummary) => void;
  promptForDuplicate: (existingId: string, type: ReportType) => void;
  closePrompt: () => void;
}

export function useVotePrompt(): VotePromptControls {
  const [prompt, setPrompt] = useExpiringState<VotePrompt>(VOTE_PROMPT_DURATION_MS);
  const isEnabled = useDriveSettingsStore((settings) => settings.isVotePromptEnabled);
  const displayName = useSession()?.displayName;
  const isOnline = useIsOnline();

  return {
    prompt,
    promptAfterPassing: (incident) => {
      const canVote =
        isOnline && !!displayName && incident.source === 'community' && incident.reporterName !== displayName;
      if (isEnabled && canVote) setPrompt({ incident, reason: 'passed' });
    },
    promptForDuplicate: (id, type) => setPrompt({ incident: { id, type }, reason: 'duplicate' }),
    closePrompt: () => setPrompt(null),
  };
}
