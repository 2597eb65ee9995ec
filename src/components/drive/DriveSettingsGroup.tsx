import type { ReactElement } from 'react';

import { ListGroup, SwitchRow } from '@/components/ui';
import { useDriveSettingsStore } from '@/lib/stores/driveSettings';

export function DriveSettingsGroup(): ReactElement {
  const { isSpeechEnabled, isVotePromptEnabled } = useDriveSettingsStore();

  return (
    <ListGroup title="Drive mode">
      <SwitchRow
        icon="volume-high"
        title="Spoken warnings"
        subtitle="Incidents and weather ahead"
        value={isSpeechEnabled}
        onValueChange={(value) => useDriveSettingsStore.setState({ isSpeechEnabled: value })}
      />
      <SwitchRow
        icon="thumbs-up-down"
        title="Ask if it's still there"
        subtitle="After you pass a report"
        value={isVotePromptEnabled}
        onValueChange={(value) => useDriveSettingsStore.setState({ isVotePromptEnabled: value })}
      />
    </ListGroup>
  );
}
