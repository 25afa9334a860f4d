import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/RequestError';
import { ActionButton } from '@/components/ui/ActionButton';
import { useResendCodeMutation } from '@/hooks/queries/useAuthMutations';
import { useErrorToast } from '@/hooks/useErrorText';
import { navigateBack } from '@/lib/navigateBack';
import { showToast } from '@/store/toastStore';

export function ResendCodeButton({ challengeId }: { challengeId: string }): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const resend = useResendCodeMutation(challengeId);

  function handleError(error: Error): void {
    if (!hasErrorCode(error, 'code_expired')) return showError(error);
    showToast(t('auth.code.startAgain'));
    navigateBack();
  }

  return (
    <ActionButton
      label={t('auth.code.resend')}
      appearance="link"
      isBusy={resend.isPending}
      onPress={() =>
        resend.mutate(undefined, {
          onSuccess: () => showToast(t('auth.code.resent')),
          onError: handleError,
        })
      }
    />
  );
}
