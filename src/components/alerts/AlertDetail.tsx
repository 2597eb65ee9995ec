import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CachedDataBanner } from '@/components/status/CachedDataBanner';
import { LoadFailure } from '@/components/status/LoadFailure';
import {
  Banner,
  EmptyState,
  Hint,
  ListGroup,
  ListRow,
  LoadingPlaceholder,
  ScrollScreen,
  StatusBadge,
  Text,
} from '@/components/ui';
import { SEVERITY_STYLES } from '@/constants/alertSeverities';
import { radii, spacing, toneColors } from '@/constants/theme';
import type { AlertList } from '@/lib/api/generated';
import { formatAge, joinDetails } from '@/lib/formatting';
import { useAlertSeries } from '@/lib/hooks/useAlertSeries';
import { useNow } from '@/lib/hooks/useNow';
import { closeScreen } from '@/lib/navigation';
import type { RemoteData } from '@/lib/queries/remoteData';

import { AlertAreaMap } from './AlertAreaMap';
import { AlertPeriod } from './AlertPeriod';
import { AlertInstruction, AlertText } from './AlertText';

const ENDED_TEXT = 'This alert has ended';

function MissingAlert({ source: { status, refresh } }: { source: RemoteData<AlertList> }): ReactElement {
  if (status === 'loading' || status === 'stale') {
    return (
      <View accessible role="progressbar" aria-label="Loading alert" style={styles.heading}>
        <LoadingPlaceholder width={96} height={24} />
        <LoadingPlaceholder width="80%" height={32} />
        <LoadingPlaceholder height={210} radius={radii.card} />
      </View>
    );
  }
  if (status !== 'current') return <LoadFailure title="Alert unavailable" status={status} onRetry={refresh} />;
  return (
    <EmptyState icon="bell-check-outline" title={ENDED_TEXT} action={{ label: 'Go back', onPress: closeScreen }} />
  );
}

interface AlertDetailProps {
  seriesId: string;
  locationRole: string | undefined;
}

export function AlertDetail({ seriesId, locationRole }: AlertDetailProps): ReactElement {
  const now = useNow();
  const { alert, isActive, source } = useAlertSeries(seriesId, locationRole);
  if (!alert) {
    return (
      <ScrollScreen hasBottomInset>
        <MissingAlert source={source} />
      </ScrollScreen>
    );
  }

  const severity = SEVERITY_STYLES[alert.severity];
  const tone = isActive ? severity.tone : 'neutral';
  const updatedAt = source.data?.updatedAt;
  return (
    <ScrollScreen hasBottomInset>
      {isActive ? (
        <CachedDataBanner source={source} />
      ) : (
        <Banner icon="bell-check-outline" tone="neutral" message={ENDED_TEXT} />
      )}
      <View style={styles.heading}>
        <StatusBadge {...severity} tone={tone} />
        <Text variant="headline" role="heading">
          {alert.event}
        </Text>
      </View>
      {alert.area ? (
        <>
          <AlertAreaMap area={alert.area} color={toneColors[tone]} />
          <Hint icon="map-marker-radius" message={alert.areaDescription} />
        </>
      ) : (
        <ListGroup>
          <ListRow icon="map-marker-radius" title={alert.areaDescription} subtitle="No map outline for this area" />
        </ListGroup>
      )}
      <AlertPeriod alert={alert} isActive={isActive} />
      <AlertText description={alert.description} />
      {!!alert.instruction && <AlertInstruction instruction={alert.instruction} />}
      <Text variant="secondary" align="center">
        {joinDetails(source.data?.attribution, updatedAt && `Updated ${formatAge(updatedAt, now)}`)}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.sm, paddingTop: spacing.xs },
});
