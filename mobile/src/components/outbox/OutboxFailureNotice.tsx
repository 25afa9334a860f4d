import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { useFormatter } from '@/hooks/useFormatter';
import { translateError } from '@/i18n/translateError';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';
import { requestConfirmation } from '@/store/confirmationStore';

/** Why the server refused `entry`, with Retry and Discard. Renders nothing unless it did. */
export function OutboxFailureNotice({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const showError = useErrorToast();
  const { outbox } = useAccountRuntime();
  if (!entry.failure) return null;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardUnsentTitle'),
      message: t('common.discardUnsentMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardEntry(entry);
  }

  return (
    <Notice
      tone="error"
      icon="alert-circle"
      title={t('common.notSent')}
      message={translateError(entry.failure, t, formatter)}
    >
      <ActionButton
        label={t('common.retry')}
        appearance="link"
        size="compact"
        onPress={() => outbox.retryEntry(entry).catch(showError)}
      />
      <ActionButton
        label={t('common.discard')}
        appearance="destructiveLink"
        size="compact"
        onPress={() => confirmDiscard().catch(showError)}
      />
    </Notice>
  );
}
