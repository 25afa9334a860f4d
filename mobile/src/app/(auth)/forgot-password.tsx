import { authEndpoints } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/auth/CredentialFields';
import { FormPage } from '@/components/ui/FormPage';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Typography } from '@/components/ui/Typography';
import { useRequestPasswordResetMutation } from '@/hooks/queries/useAuthMutations';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export default function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const request = useRequestPasswordResetMutation();
  const { control, handleSubmit } = useSchemaForm(authEndpoints.requestPasswordReset.body, {
    email: '',
  });
  const submitForm = handleSubmit((values) =>
    request.mutate(values, { onSuccess: () => router.push('/enter-code') }),
  );
  return (
    <FormPage eyebrow={t('common.appName')} title={t('auth.reset.title')}>
      <Typography color="textSubtle">{t('auth.reset.intro')}</Typography>
      <EmailField
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton label={t('auth.reset.sendCode')} mutation={request} onPress={submitForm} />
    </FormPage>
  );
}
