import { MAX_BIO_LENGTH, profileFieldsSchema } from '@kelok/core';
import type { ReactNode } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/RequestError';
import { LanguageField } from '@/components/settings/LanguageField';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useUpdateProfileMutation } from '@/hooks/queries/useAccountQueries';
import { useAccount } from '@/hooks/useAccount';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useErrorText } from '@/hooks/useErrorText';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { photoSchema } from '@/lib/media/photo';

import { AvatarField } from './AvatarField';

const formSchema = profileFieldsSchema
  .omit({ language: true })
  .extend({ avatar: photoSchema.nullable() });
const USERNAME_ERROR_CODES = ['username_taken', 'username_change_too_soon'] as const;

interface ProfileFormProps {
  submitLabel: string;
  onSaved?: () => void;
}

export function ProfileForm({ submitLabel, onSaved }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const { username, bio, locationText, avatarUrl } = useAccount();
  const getErrorText = useErrorText();
  const update = useUpdateProfileMutation();
  const { control, handleSubmit, setError } = useSchemaForm(formSchema, {
    username: username ?? '',
    bio,
    locationText,
    avatar: avatarUrl,
  });
  const releaseGuard = useDiscardGuard(useFormState({ control }).isDirty && username !== null);

  const submitForm = handleSubmit((fields) =>
    update.mutate(fields, {
      onSuccess() {
        releaseGuard();
        onSaved?.();
      },
      onError(error) {
        if (hasErrorCode(error, ...USERNAME_ERROR_CODES)) {
          setError('username', { message: getErrorText(error) }, { shouldFocus: true });
        }
      },
    }),
  );

  return (
    <>
      <Controller
        control={control}
        name="avatar"
        render={({ field }) => <AvatarField photo={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="username"
        label={t('profile.form.username')}
        hint={t(
          username === null ? 'profile.form.usernameRule' : 'profile.form.usernameChangeRule',
        )}
        formatError={t('profile.form.usernameRule')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username-new"
      />
      <FormTextField
        control={control}
        name="locationText"
        label={t('profile.form.location')}
        hint={t('profile.form.locationHint')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('profile.form.bio')}
        placeholder={t('profile.form.bioPlaceholder')}
        hint={t('common.validation.tooLong', { maximum: MAX_BIO_LENGTH })}
        multiline
      />
      <LanguageField />
      <SubmitButton
        label={submitLabel}
        mutation={update}
        fieldErrorCodes={USERNAME_ERROR_CODES}
        onPress={submitForm}
      />
    </>
  );
}
