import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { Button, TextField } from '@/components/ui';
import { describeError } from '@/lib/api/errorMessages';
import { useRequestCode } from '@/lib/queries/signIn';
import { useIsSessionExpired } from '@/lib/stores/session';
import { collectErrors, validateEmail } from '@/lib/validation';

import { FormHeading } from './FormHeading';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const isSessionExpired = useIsSessionExpired();
  const codeRequest = useRequestCode();
  const formik = useFormik({
    initialValues: { email: initialEmail },
    validate: ({ email }) => collectErrors({ email: validateEmail(email) }),
    onSubmit: ({ email }) => codeRequest.mutate(email.trim(), { onSuccess: () => onCodeSent(email.trim()) }),
  });
  const validationError = formik.submitCount > 0 ? formik.errors.email : undefined;

  return (
    <>
      {isSessionExpired ? (
        <FormHeading title="Sign in again">Your session has ended. Unsent reports are kept until you do.</FormHeading>
      ) : (
        <FormHeading title="Become a spotter">
          Sign in to report what you see and confirm what others found.
        </FormHeading>
      )}
      <TextField
        isLabelHidden
        label="E-mail address"
        icon="email-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={formik.values.email}
        error={codeRequest.error ? describeError(codeRequest.error) : validationError}
        onChangeText={(email) => {
          codeRequest.reset();
          void formik.setFieldValue('email', email);
        }}
        onSubmitEditing={() => formik.handleSubmit()}
      />
      <Button label="E-mail me a code" isLoading={codeRequest.isPending} onPress={() => formik.handleSubmit()} />
    </>
  );
}
