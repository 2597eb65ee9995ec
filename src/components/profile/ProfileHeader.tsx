import { format } from 'date-fns/format';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { IconButton, MetricTile, Text } from '@/components/ui';
import { applyOpacity, colors, radii, spacing } from '@/constants/theme';
import type { Profile } from '@/lib/api/generated';
import { useSession } from '@/lib/stores/session';
import { MISSING_VALUE } from '@/lib/units';

const AVATAR_SHADING = [applyOpacity(colors.white, 0.35), applyOpacity(colors.white, 0)] as const;

function formatTotal(total: number | undefined): string {
  return total?.toLocaleString('en-US') ?? MISSING_VALUE;
}

/** The user's name and totals. `profile` is undefined until it has loaded. */
export function ProfileHeader({ profile }: { profile: Profile | undefined }): ReactElement {
  const session = useSession();
  const displayName = profile?.displayName ?? session?.displayName;
  const [initial] = splitGraphemes(displayName ?? '?');

  return (
    <>
      <View style={styles.identity}>
        <LinearGradient colors={AVATAR_SHADING} start={{ x: 0, y: 0 }} end={{ x: 0.7, y: 0.7 }} style={styles.avatar}>
          <Text aria-hidden variant="headline" color={colors.onAccent} allowFontScaling={false}>
            {initial.toUpperCase()}
          </Text>
        </LinearGradient>
        <View style={styles.name}>
          <Text variant="title" role="heading">
            {displayName ?? 'No name yet'}
          </Text>
          <Text variant="secondary">
            {displayName ? 'Spotter' : 'Choose one to start reporting'}
            {displayName && profile && ` since ${format(profile.createdAt, 'MMM y')}`}
          </Text>
        </View>
        <IconButton
          icon="pencil"
          label="Change display name"
          variant="filled"
          onPress={() => router.navigate('/auth/display-name')}
        />
      </View>
      <View style={styles.totals}>
        <MetricTile icon="map-marker-plus" value={formatTotal(profile?.reportCount)} label="Reports" />
        <MetricTile icon="thumb-up" tone="good" value={formatTotal(profile?.confirmCount)} label="Confirms" />
        <MetricTile icon="thumb-down" tone="neutral" value={formatTotal(profile?.dismissCount)} label="Dismisses" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  name: { flex: 1 },
  totals: { flexDirection: 'row', gap: spacing.sm },
});
