import { authEndpoints, MIN_PASSWORD_LENGTH } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useResetPasswordMutation } from '@/hooks/queries/useAuthMutations';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { CODE_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from './credentialInputProps';

const formSchema = authEndpoints.confirmPasswordReset.body.omit({ challengeId: true });

export function ResetPasswordForm({ challengeId }: { challengeId: string }): ReactNode {
  const { t } = useTranslation();
  const reset = useResetPasswordMutation(challengeId);
  const { control, handleSubmit } = useSchemaForm(formSchema, { code: '', password: '' });
  const submitForm = handleSubmit((values) => reset.mutate(values));
  return (
    <>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="code"
        label={t('auth.code.label')}
        formatError={t('auth.code.invalid')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('common.validation.tooShort', { minimum: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton label={t('auth.reset.submit')} mutation={reset} onPress={submitForm} />
    </>
  );
}
