import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBarScrim } from '@/components/map/controls/StatusBarScrim';
import { spacing } from '@/constants/theme';
import { useDrive } from '@/lib/drive/useDrive';
import { useQuickReport } from '@/lib/drive/useQuickReport';
import { useVotePrompt } from '@/lib/drive/useVotePrompt';
import type { Coordinate } from '@/lib/geo';
import { useExpiringState } from '@/lib/hooks/useExpiringState';
import { CITY_ZOOM } from '@/lib/map/camera';
import { openSignIn } from '@/lib/navigation';
import { usePositionStore } from '@/lib/stores/position';
import { useCanContribute } from '@/lib/stores/session';
import { centerMap } from '@/lib/stores/viewport';

import { AheadCard } from './AheadCard';
import { DriveControls } from './DriveControls';
import { DriveMap } from './DriveMap';
import { QuickReportPicker } from './QuickReportPicker';
import { UndoReportCard } from './UndoReportCard';
import { VotePromptCard } from './VotePromptCard';

/** The type picker closes by itself, well before its position is too old for a report. */
const PICKER_DURATION_MS = 30_000;

function centerMapOnDevice(): void {
  const { position } = usePositionStore.getState();
  if (position) centerMap(position, CITY_ZOOM);
}

export function ActiveDrive(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const insets = useSafeAreaInsets();
  const canContribute = useCanContribute();
  const { prompt, promptAfterPassing, promptForDuplicate, closePrompt } = useVotePrompt();
  const drive = useDrive(promptAfterPassing);
  const quickReport = useQuickReport(promptForDuplicate);
  const [reportPosition, setReportPosition] = useExpiringState<Coordinate>(PICKER_DURATION_MS);

  // The Map screen then shows where the drive ended, not where it began.
  useEffect(() => centerMapOnDevice, []);

  function renderControls(): ReactElement {
    if (quickReport.draft) return <UndoReportCard type={quickReport.draft.type} onUndo={quickReport.undo} />;
    if (reportPosition) {
      return (
        <QuickReportPicker
          onSelect={(type) => {
            quickReport.schedule(type, reportPosition);
            setReportPosition(null);
          }}
          onCancel={() => setReportPosition(null)}
        />
      );
    }
    return (
      <>
        {prompt && <VotePromptCard key={prompt.incident.id} {...prompt} onClose={closePrompt} />}
        <DriveControls
          canReport={drive.hasSignal}
          onReport={() => (canContribute ? setReportPosition(drive.motion) : openSignIn())}
        />
      </>
    );
  }

  return (
    <View style={styles.screen}>
      <DriveMap
        motion={drive.motion}
        incidents={drive.incidents.incidents}
        nextIncident={drive.nextIncident?.incident}
      />
      <StatusBarScrim />
      <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
        <AheadCard {...drive} />
      </View>
      <View style={[styles.overlay, { bottom: insets.bottom + spacing.md }]}>{renderControls()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { position: 'absolute', left: spacing.md, right: spacing.md, gap: spacing.md },
});
