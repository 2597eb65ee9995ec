import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INCIDENT_TYPE_STYLES } from '@/constants/incidentTypes';
import { colors } from '@/constants/theme';
import type { IncidentSource, IncidentType } from '@/lib/api/generated';

import { Icon } from './Icon';

interface IncidentIconProps {
  type: IncidentType;
  source?: IncidentSource;
  size?: number;
}

/** Round for a community report and square for a provider incident, like the map's markers. */
export function IncidentIcon({ type, source = 'community', size = 36 }: IncidentIconProps): ReactElement {
  const { icon, color } = INCIDENT_TYPE_STYLES[type];
  const borderRadius = source === 'community' ? size / 2 : size / 4;
  return (
    <View style={[styles.shape, { width: size, height: size, borderRadius, backgroundColor: color }]}>
      <Icon name={icon} size={Math.round(size * 0.58)} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { alignItems: 'center', justifyContent: 'center' },
});
