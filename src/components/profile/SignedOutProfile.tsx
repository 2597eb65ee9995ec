import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HorizonIllustration } from '@/components/auth/HorizonIllustration';
import { Button, Card, Hint, ListGroup, ListRow, ScrollScreen, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { openSignIn } from '@/lib/navigation';
import { useIsSessionExpired } from '@/lib/stores/session';

export function SignedOutProfile(): ReactElement {
  const isSessionExpired = useIsSessionExpired();
  return (
    <ScrollScreen>
      <Card style={styles.illustration}>
        <HorizonIllustration />
        <Text variant="title" role="heading" align="center" color={colors.white}>
          {isSessionExpired ? 'Your session has ended' : 'Help other drivers'}
        </Text>
        <Text align="center" color={colors.white}>
          {isSessionExpired ? 'Sign in again to send any saved reports.' : 'Sign in to become a spotter.'}
        </Text>
      </Card>
      <ListGroup>
        <ListRow icon="map-marker-plus" title="Report what you see" subtitle="Accidents, potholes and more" />
        <ListRow icon="thumb-up" title="Keep the map current" subtitle="Confirm or dismiss reports" />
        <ListRow icon="cloud-upload-outline" title="No signal needed" subtitle="Reports send once you're online" />
      </ListGroup>
      <Button label="Sign in" onPress={openSignIn} />
      <Hint icon="shield-lock-outline" message="The map and weather need no account." style={styles.hint} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: '42%',
    backgroundColor: colors.background,
  },
  hint: { justifyContent: 'center' },
});
