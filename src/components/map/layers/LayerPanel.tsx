import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Radar } from '@/lib/queries/radar';
import type { RoadConditions } from '@/lib/queries/roadConditions';
import { useLayer } from '@/lib/stores/layers';

import { FLOATING_STYLE } from '../controls/floatingStyle';
import { RadarStatus } from './RadarStatus';
import { RoadConditionsStatus } from './RoadConditionsStatus';

interface LayerPanelProps {
  radar: Radar;
  roadConditions: RoadConditions;
  onHeightChange: (height: number) => void;
}

/** The controls and status of the Radar and Road Conditions layers. It has no height while both are off. */
export function LayerPanel({ radar, roadConditions, onHeightChange }: LayerPanelProps): ReactElement {
  const showsRadar = useLayer('radar').isOn;
  const showsRoadConditions = useLayer('roadConditions').isOn;

  return (
    <View onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
      {(showsRadar || showsRoadConditions) && (
        <View style={styles.card}>
          {showsRadar && <RadarStatus {...radar} />}
          {showsRadar && showsRoadConditions && <Divider />}
          {showsRoadConditions && <RoadConditionsStatus {...roadConditions} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...FLOATING_STYLE, marginTop: spacing.md, borderRadius: 20 },
});
