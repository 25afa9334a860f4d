import { authEndpoints, MIN_PASSWORD_LENGTH } from '@kelok/core';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/RequestError';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useChangePasswordMutation } from '@/hooks/queries/useSecurity';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { navigateBack } from '@/lib/navigateBack';
import { showToast } from '@/store/toastStore';

import { CURRENT_PASSWORD_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from './credentialInputProps';

export function ChangePasswordForm(): ReactNode {
  const { t } = useTranslation();
  const change = useChangePasswordMutation();
  const { control, handleSubmit, setError, setFocus } = useSchemaForm(
    authEndpoints.changePassword.body,
    { currentPassword: '', newPassword: '' },
  );
  const releaseGuard = useDiscardGuard(useFormState({ control }).isDirty);

  const submitForm = handleSubmit((values) =>
    change.mutate(values, {
      onSuccess() {
        releaseGuard();
        navigateBack();
        showToast(t('settings.password.changed'));
      },
      onError(error) {
        if (!hasErrorCode(error, 'password_incorrect')) return;
        setError('currentPassword', { message: t('auth.errors.password_incorrect') });
      },
    }),
  );

  return (
    <>
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={control}
        name="currentPassword"
        label={t('settings.password.current')}
        hint={t('settings.password.forgotHint')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('common.validation.tooShort', { minimum: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label={t('common.save')}
        mutation={change}
        fieldErrorCodes={['password_incorrect']}
        onPress={submitForm}
      />
    </>
  );
}
