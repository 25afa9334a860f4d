import { emailSchema, enteredPasswordSchema, newPasswordSchema } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton } from '@/components/ui/SubmitButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { EmailField, PasswordField } from './CredentialFields';

const SCHEMAS = {
  signIn: z.object({ email: emailSchema, password: enteredPasswordSchema }),
  signUp: z.object({ email: emailSchema, password: newPasswordSchema }),
};

interface CredentialsFormProps {
  purpose: keyof typeof SCHEMAS;
  initialEmail?: string;
  mutation: { error: Error | null; isPending: boolean };
  onSubmit: (credentials: { email: string; password: string }) => void;
}

export function CredentialsForm({
  purpose,
  initialEmail = '',
  mutation,
  onSubmit,
}: CredentialsFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useSchemaForm(SCHEMAS[purpose], {
    email: initialEmail,
    password: '',
  });
  const submitForm = handleSubmit((credentials) => onSubmit(credentials));
  return (
    <>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew={purpose === 'signUp'}
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton label={t(`auth.${purpose}.title`)} mutation={mutation} onPress={submitForm} />
    </>
  );
}
