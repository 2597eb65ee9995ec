import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormScreen, Hint } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { closeScreen } from '@/lib/navigation';
import { useCanContribute, useSession } from '@/lib/stores/session';

import { CodeForm } from './CodeForm';
import { DisplayNameForm } from './DisplayNameForm';
import { EmailForm } from './EmailForm';
import { SignInHeader } from './SignInHeader';
import { SocialSignIn } from './SocialSignIn';

/** Asks for whatever the user lacks to contribute, then opens Report if `next` says so, or else goes back. */
export function SignInScreen(): ReactElement {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const canContribute = useCanContribute();

  useFocusEffect(
    useCallback(() => {
      if (!canContribute) return;
      if (next === 'report') {
        router.replace('/report');
      } else {
        closeScreen();
      }
    }, [canContribute, next]),
  );

  return (
    <FormScreen contentContainerStyle={styles.content}>
      <SignInHeader />
      <View style={styles.form}>
        {!canContribute && <SignInStep />}
        <Hint icon="shield-lock-outline" message="We keep no history of where you go." style={styles.privacyHint} />
      </View>
    </FormScreen>
  );
}

function SignInStep(): ReactElement {
  const session = useSession();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (session) {
    return <DisplayNameForm title="Choose a display name" submitLabel="Continue" />;
  }
  if (isCodeSent) {
    return <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  }
  return (
    <>
      <EmailForm
        initialEmail={email}
        onCodeSent={(recipient) => {
          setEmail(recipient);
          setIsCodeSent(true);
        }}
      />
      <SocialSignIn />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  // The minimum height keeps the header still from step to step.
  form: { gap: spacing.md, minHeight: 344, paddingHorizontal: 20 },
  privacyHint: { justifyContent: 'center', marginTop: 'auto' },
});
