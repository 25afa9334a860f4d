import { authEndpoints } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useVerifyEmailMutation } from '@/hooks/queries/useAuthMutations';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { CODE_INPUT_PROPS } from './credentialInputProps';

const formSchema = authEndpoints.verifyEmail.body.pick({ code: true });

export function VerifyEmailForm({ challengeId }: { challengeId: string }): ReactNode {
  const { t } = useTranslation();
  const verification = useVerifyEmailMutation(challengeId);
  const { control, handleSubmit } = useSchemaForm(formSchema, { code: '' });
  return (
    <>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="code"
        label={t('auth.code.label')}
        formatError={t('auth.code.invalid')}
      />
      <SubmitButton
        label={t('auth.code.verify')}
        mutation={verification}
        onPress={handleSubmit((values) => verification.mutate(values))}
      />
    </>
  );
}
