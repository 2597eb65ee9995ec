import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
// React Native's own horizontal ScrollView loses its gestures to the sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { ListGroup, ListRow, Section } from '@/components/ui';
import { HAZARD_STYLES } from '@/constants/hazards';
import { RATING_STYLES } from '@/constants/ratings';
import { colors, spacing, toneColors } from '@/constants/theme';
import type { Departure, RouteSummary } from '@/lib/api/generated';
import { describeDeparture } from '@/lib/destination/descriptions';
import { formatHour, joinDetails } from '@/lib/formatting';
import { playToggleHaptic } from '@/lib/haptics';
import { useUnits } from '@/lib/stores/settings';
import { formatSpeed } from '@/lib/units';

import { DepartureTile } from './DepartureTile';

const TITLE = 'Best time to leave';

export function TripForecast({ route: { departures, assumedSpeedMs } }: { route: RouteSummary }): ReactElement {
  const units = useUnits();
  const [selectedTime, setSelectedTime] = useState<string | null>(null);

  if (departures.every((departure) => departure.rating === null)) {
    return (
      <ListGroup title={TITLE}>
        <ListRow
          icon="weather-cloudy-alert"
          iconColor={colors.textSecondary}
          title="Trip forecast unavailable"
          subtitle="No current forecast covers the whole way"
        />
      </ListGroup>
    );
  }

  const [immediateDeparture] = departures;
  const getTimeLabel = (departure: Departure): string =>
    departure === immediateDeparture ? 'Now' : formatHour(departure.departsAt);
  const bestDeparture = departures.find((departure) => departure.isBest);
  const selected = departures.find((departure) => departure.departsAt === selectedTime) ?? immediateDeparture;
  const ratingStyle = RATING_STYLES[selected.rating ?? 'unknown'];
  const worstHazard = selected.worstPoint?.hazards[0];
  const startPhrase = selected === immediateDeparture ? 'now' : `at ${formatHour(selected.departsAt)}`;

  return (
    <Section title={joinDetails(TITLE, bestDeparture && getTimeLabel(bestDeparture))}>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}
      >
        {departures.map((departure) => (
          <DepartureTile
            key={getTimeLabel(departure)}
            departure={departure}
            timeLabel={getTimeLabel(departure)}
            isSelected={departure === selected}
            onPress={() => {
              playToggleHaptic();
              setSelectedTime(departure.departsAt);
            }}
          />
        ))}
      </ScrollView>
      <ListGroup>
        <ListRow
          accessible
          aria-live="polite"
          icon={worstHazard ? HAZARD_STYLES[worstHazard].icon : ratingStyle.icon}
          iconColor={toneColors[ratingStyle.tone]}
          title={describeDeparture(selected, units)}
          subtitle={joinDetails(
            `Leaving ${startPhrase}`,
            `${formatSpeed(assumedSpeedMs, units)} average`,
            selected.worstPoint && !selected.isFullyCovered && 'part of the way has no forecast',
          )}
        />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter, marginTop: -spacing.xs },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
