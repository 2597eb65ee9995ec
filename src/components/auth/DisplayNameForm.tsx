import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { Button, TextField } from '@/components/ui';
import { describeError } from '@/lib/api/errorMessages';
import { useSetDisplayName } from '@/lib/queries/account';
import { useSession } from '@/lib/stores/session';
import { collectErrors, MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH, validateDisplayName } from '@/lib/validation';

import { FormHeading } from './FormHeading';

interface DisplayNameFormProps {
  title: string;
  submitLabel: string;
  onSaved?: () => void;
}

export function DisplayNameForm({ title, submitLabel, onSaved }: DisplayNameFormProps): ReactElement {
  const update = useSetDisplayName();
  const formik = useFormik({
    initialValues: { displayName: useSession()?.displayName ?? '' },
    validate: ({ displayName }) => collectErrors({ displayName: validateDisplayName(displayName) }),
    onSubmit: ({ displayName }) => update.mutate(displayName, { onSuccess: onSaved }),
  });
  const validationError = formik.submitCount > 0 ? formik.errors.displayName : undefined;

  return (
    <>
      <FormHeading title={title}>
        Other drivers see it on your reports. It can be {MIN_DISPLAY_NAME_LENGTH} to {MAX_DISPLAY_NAME_LENGTH}{' '}
        characters long.
      </FormHeading>
      <TextField
        autoFocus
        isLabelHidden
        label="Display name"
        icon="account-outline"
        placeholder="Display name"
        autoComplete="nickname"
        autoCorrect={false}
        returnKeyType="done"
        value={formik.values.displayName}
        error={update.error ? describeError(update.error) : validationError}
        onChangeText={(displayName) => {
          update.reset();
          void formik.setFieldValue('displayName', displayName);
        }}
        onSubmitEditing={() => formik.handleSubmit()}
      />
      <Button label={submitLabel} isLoading={update.isPending} onPress={() => formik.handleSubmit()} />
    </>
  );
}
