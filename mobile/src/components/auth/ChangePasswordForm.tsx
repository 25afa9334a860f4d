import { authEndpoints } from '@kelok/core';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/RequestError';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useChangePasswordMutation } from '@/hooks/queries/useSecurity';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { navigateBack } from '@/lib/navigateBack';
import { showToast } from '@/store/toastStore';

import { PasswordField } from './CredentialFields';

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
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('settings.password.current')}
        hint={t('settings.password.forgotHint')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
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
