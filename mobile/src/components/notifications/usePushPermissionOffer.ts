import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccountRuntime } from '@/hooks/useAccount';
import { sendMessageOperation } from '@/lib/chat/chatOperations';
import { createCommentOperation } from '@/lib/feed/commentOperations';
import { createPostOperation } from '@/lib/feed/postOperations';
import { changeMembershipOperation, createGroupOperation } from '@/lib/groups/groupOperations';
import { logError } from '@/lib/logError';
import { createListingOperation } from '@/lib/market/listingOperations';
import { requestConfirmation } from '@/store/confirmationStore';
import { useSettingsStore } from '@/store/settingsStore';

const ANSWERABLE_TYPES = [
  sendMessageOperation.type,
  createPostOperation.type,
  createCommentOperation.type,
  createListingOperation.type,
  createGroupOperation.type,
  changeMembershipOperation.type,
];

/** Offers the permission once, when the rider first writes something that others can answer. */
export function usePushPermissionOffer(): void {
  const { t } = useTranslation();
  const { outbox, services } = useAccountRuntime();
  const { notifier } = services;
  const expectsAnswer = useStore(outbox.store, ({ entries }) =>
    entries.some(({ type }) => ANSWERABLE_TYPES.includes(type)),
  );

  useEffect(() => {
    async function offerPermission(): Promise<void> {
      if (useSettingsStore.getState().hasOfferedPushes) return;
      if ((await notifier.getAccess()) !== 'undetermined') return;
      useSettingsStore.setState({ hasOfferedPushes: true });
      // iOS shows its own prompt only once, so a refusal here keeps that prompt for later.
      const isAccepted = await requestConfirmation({
        title: t('notifications.permission.askTitle'),
        message: t('notifications.permission.reason'),
        confirmLabel: t('notifications.permission.turnOn'),
      });
      if (isAccepted) await notifier.requestAccess();
    }
    if (!expectsAnswer) return;
    offerPermission().catch((error: unknown) =>
      logError('cannot request the notification permission', error),
    );
  }, [expectsAnswer, notifier, t]);
}
