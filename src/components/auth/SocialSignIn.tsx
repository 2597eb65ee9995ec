import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Text } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';
import { useSignInProvider, useSocialSignIn } from '@/lib/queries/signIn';

const BRAND_ICONS: IconName[] = ['google', 'apple', 'microsoft', 'facebook'];

/** Renders nothing when the server has no social provider. */
export function SocialSignIn(): ReactElement | null {
  const provider = useSignInProvider();
  const signIn = useSocialSignIn();
  if (!provider) return null;

  return (
    <>
      <View style={styles.separator}>
        <View style={styles.line} />
        <Text variant="secondary">or</Text>
        <View style={styles.line} />
      </View>
      <Button
        variant="secondary"
        icon={BRAND_ICONS.find((icon) => icon === provider.name.toLowerCase()) ?? 'login'}
        label={`Continue with ${provider.name}`}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      {(signIn.isError || signIn.data === 'refused') && (
        <Banner
          icon="alert-circle"
          tone="poor"
          message={`Couldn't sign in with ${provider.name}. Try again, or use your e-mail.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
});
