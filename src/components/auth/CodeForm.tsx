import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/ErrorBanner';
import { Button, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useNow } from '@/lib/hooks/useNow';
import { useRequestCode, useVerifyCode } from '@/lib/queries/signIn';
import { SIGN_IN_CODE_LENGTH } from '@/lib/validation';

import { CodeInput } from './CodeInput';
import { FormHeading } from './FormHeading';

const RESEND_DELAY_S = 30;

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();
  const [code, setCode] = useState('');
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const elapsedS = Math.max(0, Math.floor((useNow(1000).getTime() - sentAtMs) / 1000));
  const remainingS = RESEND_DELAY_S - elapsedS;

  function changeCode(newCode: string): void {
    if (newCode === code || verification.isPending) return;
    setCode(newCode);
    verification.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) verification.mutate({ email, code: newCode });
  }

  function resendCode(): void {
    changeCode('');
    codeRequest.mutate(email, { onSuccess: () => setSentAtMs(Date.now()) });
  }

  return (
    <>
      <FormHeading title="Check your e-mail">
        Enter the {codeRequest.isSuccess ? 'new' : 'six-digit'} code we sent to <Text weight="semiBold">{email}</Text>
      </FormHeading>
      <CodeInput value={code} isInvalid={verification.isError} onChange={changeCode} />
      <ErrorBanner error={verification.error ?? codeRequest.error} />
      <Button
        label="Sign in"
        variant={isComplete ? 'primary' : 'secondary'}
        disabled={!isComplete}
        isLoading={verification.isPending}
        onPress={() => verification.mutate({ email, code })}
      />
      <View style={styles.links}>
        <Button variant="text" size="small" label="Change e-mail" onPress={onChangeEmail} />
        {remainingS > 0 ? (
          <Text color={colors.textSecondary} style={styles.countdown}>
            Resend in 0:{String(remainingS).padStart(2, '0')}
          </Text>
        ) : (
          <Button
            variant="text"
            size="small"
            label="Resend code"
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  countdown: { paddingHorizontal: spacing.sm, fontVariant: ['tabular-nums'] },
});
