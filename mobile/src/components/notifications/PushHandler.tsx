import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { PUSH_CHANNELS } from '@kelok/core';
import { router, usePathname, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountRuntime } from '@/hooks/useAccount';
import { logError } from '@/lib/logError';

import { usePushPermissionOffer } from './usePushPermissionOffer';

/** Mounted once, after the signed-in stack. Opens tapped pushes and names the Android channels. */
export function PushHandler(): null {
  const { t } = useTranslation();
  const { notifications, services } = useAccountRuntime();
  const { notifier } = services;
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const pathname = usePathname();
  usePushPermissionOffer();

  useEffect(() => notifications.setOpenPath(pathname), [notifications, pathname]);

  useEffect(
    () =>
      notifier.addResponseHandler(({ data }) => {
        const path = notifications.resolvePushPath(data);
        if (path === null) return false;
        // A sheet would stay open above the new screen.
        dismissSheets();
        router.navigate(path as Href);
        return true;
      }),
    [notifications, notifier, dismissSheets],
  );

  useEffect(() => {
    for (const id of PUSH_CHANNELS) {
      notifier
        .createChannel({ id, name: t(`notifications.channels.${id}`), isAlarm: id === 'emergency' })
        .catch((error: unknown) => logError(`cannot create notification channel ${id}`, error));
    }
  }, [notifier, t]);

  return null;
}
