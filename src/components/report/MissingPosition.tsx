import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { OPEN_SETTINGS_ACTION } from '@/components/map/controls/useLocateMe';
import { Button, Card, Icon, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { usePositionStore } from '@/lib/stores/position';

interface MissingPositionProps {
  isLocating: boolean;
  onRetry: () => void;
}

/** Replaces `MarkerPicker` while there is no device position. */
export function MissingPosition({ isLocating, onRetry }: MissingPositionProps): ReactElement {
  const permission = usePositionStore((state) => state.permission);
  const isGranted = permission === 'granted';

  if (isLocating) {
    return (
      <Card style={styles.card}>
        <ActivityIndicator color={colors.accent} />
        <Text color={colors.textSecondary}>Finding your location…</Text>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Icon name={isGranted ? 'crosshairs-question' : 'crosshairs-off'} size={28} color={colors.caution} />
      <Text weight="semiBold" align="center">
        {isGranted ? "Can't find your location" : 'Location is off'}
      </Text>
      <Text variant="secondary" align="center">
        Reports are pinned to where you are.
      </Text>
      {permission === 'blocked' ? (
        <Button size="small" variant="secondary" {...OPEN_SETTINGS_ACTION} />
      ) : (
        <Button size="small" variant="secondary" label={isGranted ? 'Try again' : 'Allow location'} onPress={onRetry} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, minHeight: 188 },
});
