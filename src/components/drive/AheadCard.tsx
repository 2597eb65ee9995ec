import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, Icon, IncidentIcon, OfflineBanner, Text } from '@/components/ui';
import { applyOpacity, colors, maxFontScales, radii, spacing, toneColors } from '@/constants/theme';
import { getHazardLabel } from '@/lib/drive/driveState';
import { describeDriveStatus } from '@/lib/drive/driveStatus';
import type { IncidentAhead } from '@/lib/drive/incidentsAhead';
import type { Drive } from '@/lib/drive/useDrive';
import type { WeatherWarning } from '@/lib/drive/weatherWarnings';
import { useNow } from '@/lib/hooks/useNow';
import { useUnits } from '@/lib/stores/settings';
import { formatDistance } from '@/lib/units';

import { DriveCard } from './DriveCard';
import { DriveCardHeader } from './DriveCardHeader';

function NextIncident({ incident, distanceM }: IncidentAhead): ReactElement {
  const units = useUnits();
  return (
    <>
      <View accessible style={styles.incident}>
        <IncidentIcon type={incident.type} source={incident.source} size={72} />
        <View style={styles.incidentText}>
          <Text variant="display" style={styles.distance}>
            {formatDistance(distanceM, units)}
          </Text>
          <Text variant="title" maxFontSizeMultiplier={maxFontScales.compact}>
            {getHazardLabel(incident)}
          </Text>
        </View>
      </View>
      {!!incident.note && (
        <Text
          variant="paragraph"
          color={colors.textSecondary}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {incident.note}
        </Text>
      )}
    </>
  );
}

function DriveStatus(drive: Drive): ReactElement {
  const { icon, tone, title, detail } = describeDriveStatus(drive, useUnits(), useNow());
  const leading = (
    <View style={[styles.statusIcon, { backgroundColor: applyOpacity(toneColors[tone], 0.14) }]}>
      <Icon name={icon} size={30} color={toneColors[tone]} />
    </View>
  );
  return <DriveCardHeader leading={leading} title={title} detail={detail} />;
}

function WarningList({ warnings }: { warnings: WeatherWarning[] }): ReactElement {
  return (
    <View style={styles.warnings}>
      {warnings.map(({ key, icon, color, label }) => (
        <View key={key} style={styles.warning}>
          <Icon name={icon} size={20} color={color} />
          <Text
            weight="semiBold"
            color={color}
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.warningLabel}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The next incident and its distance, above the weather warnings where the vehicle is: only the first while an incident is shown. */
export function AheadCard(drive: Drive): ReactElement {
  const { nextIncident, warnings, incidents } = drive;
  return (
    <DriveCard>
      {nextIncident ? <NextIncident {...nextIncident} /> : <DriveStatus {...drive} />}
      {nextIncident && <OfflineBanner updatedAtMs={incidents.receivedAtMs} />}
      {warnings.length > 0 && <Divider />}
      {warnings.length > 0 && <WarningList warnings={nextIncident ? warnings.slice(0, 1) : warnings} />}
    </DriveCard>
  );
}

const styles = StyleSheet.create({
  incident: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  incidentText: { flex: 1 },
  distance: { fontVariant: ['tabular-nums'] },
  statusIcon: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  warnings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 6 },
  warning: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  warningLabel: { flexShrink: 1 },
});
