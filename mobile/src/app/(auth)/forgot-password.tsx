import { authEndpoints } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS } from '@/components/auth/credentialInputProps';
import { FormPage } from '@/components/ui/FormPage';
import { FormTextField } from '@/components/ui/FormTextField';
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
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        formatError={t('auth.emailInvalid')}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton label={t('auth.reset.sendCode')} mutation={request} onPress={submitForm} />
    </FormPage>
  );
}
