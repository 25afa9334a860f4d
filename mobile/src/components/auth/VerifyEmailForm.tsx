import { authEndpoints } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/ui/SubmitButton';
import { useVerifyEmailMutation } from '@/hooks/queries/useAuthMutations';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { CodeField } from './CredentialFields';

const formSchema = authEndpoints.verifyEmail.body.pick({ code: true });

export function VerifyEmailForm({ challengeId }: { challengeId: string }): ReactNode {
  const { t } = useTranslation();
  const verification = useVerifyEmailMutation(challengeId);
  const { control, handleSubmit } = useSchemaForm(formSchema, { code: '' });
  return (
    <>
      <CodeField control={control} name="code" />
      <SubmitButton
        label={t('auth.code.verify')}
        mutation={verification}
        onPress={handleSubmit((values) => verification.mutate(values))}
      />
    </>
  );
}
