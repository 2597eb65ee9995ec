import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Pressable, Text } from '@/components/ui';
import { SEVERITY_STYLES } from '@/constants/alertSeverities';
import type { IconName } from '@/constants/icons';
import { colors, maxFontScales, sizes, spacing, toneColors } from '@/constants/theme';
import type { AlertList } from '@/lib/api/generated';
import { formatCount } from '@/lib/formatting';
import { getBoundingBoxAround, type Coordinate } from '@/lib/geo';
import type { LocationRole } from '@/lib/queries/persistence';
import type { LoadStatus, RemoteData } from '@/lib/queries/remoteData';
import { useUnits } from '@/lib/stores/settings';
import { moveCamera } from '@/lib/stores/viewport';
import { formatDistance } from '@/lib/units';
import { getAlertState } from '@/lib/weather/alerts';
import { openAlert, openWeatherStation } from '@/lib/weather/navigation';

/** The radius of the incident counts in `GET /route`. */
const NEARBY_RADIUS_M = 5000;

const ALERT_STATE_TEXTS = {
  none: 'No alerts',
  not_covered: 'Alerts: US only',
  loading: 'Checking alerts',
  offline: 'Alerts unknown',
  failed: 'Alerts unknown',
  unavailable: 'Alerts unknown',
} as const;

interface CountRowProps {
  icon: IconName;
  iconColor: string | undefined;
  text: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

function CountRow({ icon, iconColor, text, accessibilityLabel = text, onPress }: CountRowProps): ReactElement {
  return (
    <Pressable aria-label={accessibilityLabel} style={styles.row} onPress={onPress}>
      <Icon name={icon} size={16} color={iconColor ?? colors.textSecondary} />
      <Text
        variant="secondary"
        color={colors.textPrimary}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.text}
      >
        {text}
      </Text>
    </Pressable>
  );
}

interface AlertCountRowProps {
  alerts: RemoteData<AlertList>;
  locationRole: LocationRole;
}

export function AlertCountRow({ alerts, locationRole }: AlertCountRowProps): ReactElement {
  const state = getAlertState(alerts);
  const activeAlerts = alerts.data?.alerts ?? [];
  const worstAlert = activeAlerts.at(0);
  return (
    <CountRow
      icon={worstAlert ? 'bell-alert' : 'bell-outline'}
      iconColor={worstAlert && toneColors[SEVERITY_STYLES[worstAlert.severity].tone]}
      text={state === 'active' ? formatCount(activeAlerts.length, 'alert') : ALERT_STATE_TEXTS[state]}
      onPress={() =>
        activeAlerts.length === 1 ? openAlert(activeAlerts[0], locationRole) : openWeatherStation(locationRole)
      }
    />
  );
}

interface IncidentCountRowProps {
  point: Coordinate;
  count: number | undefined;
  status: LoadStatus;
}

export function IncidentCountRow({ point, count, status }: IncidentCountRowProps): ReactElement {
  const { collapse } = useBottomSheet();
  const radius = formatDistance(NEARBY_RADIUS_M, useUnits());

  function showOnMap(): void {
    collapse();
    moveCamera({ bbox: getBoundingBoxAround(point, NEARBY_RADIUS_M) });
  }

  // A cached count of 0 would read as "all clear".
  if (count === undefined || (count === 0 && status !== 'current')) {
    const text = status === 'loading' || status === 'stale' ? 'Checking roads' : 'Incidents unknown';
    return <CountRow icon="map-marker-alert-outline" iconColor={undefined} text={text} onPress={showOnMap} />;
  }
  return (
    <CountRow
      icon="map-marker-alert"
      iconColor={count > 0 ? colors.accent : undefined}
      text={`${count} within ${radius}`}
      accessibilityLabel={`${formatCount(count, 'incident')} within ${radius}`}
      onPress={showOnMap}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
