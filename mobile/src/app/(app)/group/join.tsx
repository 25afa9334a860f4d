import { inviteCodeFieldsSchema } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/RequestError';
import { FormPage } from '@/components/ui/FormPage';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Typography } from '@/components/ui/Typography';
import { useJoinByCodeMutation } from '@/hooks/queries/useInviteCodes';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export default function JoinByCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const joining = useJoinByCodeMutation();
  const { control, handleSubmit, setError } = useSchemaForm(inviteCodeFieldsSchema, { code: '' });

  const submitForm = handleSubmit((fields) =>
    joining.mutate(fields, {
      onSuccess: (group) => router.replace(`/group/${group.id}`),
      onError(error) {
        if (hasErrorCode(error, 'invite_code_not_found')) {
          setError('code', { message: t('groups.errors.invite_code_not_found') });
        }
      },
    }),
  );

  return (
    <FormPage eyebrow={t('common.tabs.groups')} title={t('groups.code.enter')}>
      <Typography color="textSubtle">{t('groups.code.intro')}</Typography>
      <FormTextField
        control={control}
        name="code"
        label={t('groups.code.label')}
        hint={t('groups.code.hint')}
        formatError={t('groups.code.formatError')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="join"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label={t('groups.join')}
        mutation={joining}
        fieldErrorCodes={['invite_code_not_found']}
        onPress={submitForm}
      />
    </FormPage>
  );
}
