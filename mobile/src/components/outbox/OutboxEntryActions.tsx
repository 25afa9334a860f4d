import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useAppRuntime';
import { useErrorToast } from '@/hooks/useErrorText';
import type { OutboxEntry } from '@/lib/outbox/outboxEntry';
import { requestConfirmation } from '@/store/confirmationStore';

/** Retry and Discard, as link buttons for the parent to lay out. */
export function OutboxEntryActions({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const { outbox } = useAccountRuntime();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardUnsentTitle'),
      message: t('common.discardUnsentMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    // The entry can be sent while the dialog is open; discarding would then delete a ride's points.
    const isUnsent = outbox
      .listEntries(entry.resourceId)
      .some(({ sequence }) => sequence === entry.sequence);
    if (isConfirmed && isUnsent) await outbox.discardEntry(entry);
  }

  return (
    <>
      <ActionButton
        label={t('common.retry')}
        appearance="link"
        size="compact"
        isDisabled={!isOnline && !entry.failure}
        onPress={() => outbox.retryEntry(entry).catch(showError)}
      />
      <ActionButton
        label={t('common.discard')}
        appearance="destructiveLink"
        size="compact"
        onPress={() => confirmDiscard().catch(showError)}
      />
    </>
  );
}
