import { SUPPORT_TOPICS, supportFieldsSchema } from '@kelok/core';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormChoiceField } from '@/components/ui/FormChoiceField';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useSupportRequestMutation } from '@/hooks/queries/useSupportRequests';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useAppRuntime';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { navigateBack } from '@/lib/navigateBack';
import { showToast } from '@/store/toastStore';

export function SupportForm(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const isOnline = useIsOnline();
  const request = useSupportRequestMutation();
  const { control, handleSubmit } = useSchemaForm(supportFieldsSchema, {
    topic: 'problem',
    message: '',
  });
  const releaseGuard = useDiscardGuard(useFormState({ control }).isDirty);

  const submitForm = handleSubmit((fields) =>
    request.mutate(fields, {
      onSuccess() {
        releaseGuard();
        navigateBack();
        showToast(t(isOnline ? 'support.sending' : 'support.queued'));
      },
    }),
  );

  return (
    <>
      <FormChoiceField
        control={control}
        name="topic"
        label={t('support.topic')}
        options={SUPPORT_TOPICS}
        getOptionLabel={(topic) => t(`support.topics.${topic}`)}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('support.message')}
        hint={t('support.messageHint', { email })}
        multiline
      />
      <SubmitButton label={t('common.send')} mutation={request} onPress={submitForm} />
    </>
  );
}
