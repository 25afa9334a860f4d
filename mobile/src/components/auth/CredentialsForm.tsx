import {
  emailSchema,
  enteredPasswordSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import {
  CURRENT_PASSWORD_INPUT_PROPS,
  EMAIL_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from './credentialInputProps';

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
  const passwordProps =
    purpose === 'signUp'
      ? {
          ...NEW_PASSWORD_INPUT_PROPS,
          hint: t('common.validation.tooShort', { minimum: MIN_PASSWORD_LENGTH }),
        }
      : CURRENT_PASSWORD_INPUT_PROPS;
  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('auth.email')}
        formatError={t('auth.emailInvalid')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...passwordProps}
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton label={t(`auth.${purpose}.title`)} mutation={mutation} onPress={submitForm} />
    </>
  );
}
