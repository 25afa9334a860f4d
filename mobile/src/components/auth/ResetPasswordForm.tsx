import { authEndpoints } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/ui/SubmitButton';
import { useResetPasswordMutation } from '@/hooks/queries/useAuthMutations';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { CodeField, PasswordField } from './CredentialFields';

const formSchema = authEndpoints.confirmPasswordReset.body.omit({ challengeId: true });

export function ResetPasswordForm({ challengeId }: { challengeId: string }): ReactNode {
  const { t } = useTranslation();
  const reset = useResetPasswordMutation(challengeId);
  const { control, handleSubmit } = useSchemaForm(formSchema, { code: '', password: '' });
  const submitForm = handleSubmit((values) => reset.mutate(values));
  return (
    <>
      <CodeField control={control} name="code" />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton label={t('auth.reset.submit')} mutation={reset} onPress={submitForm} />
    </>
  );
}
