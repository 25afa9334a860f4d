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
  const pathname = usePathname();
  usePushPermissionOffer();

  useEffect(() => notifications.setOpenPath(pathname), [notifications, pathname]);

  useEffect(
    () =>
      notifier.addResponseHandler(({ data }) => {
        const path = notifications.resolvePushPath(data);
        if (path) router.navigate(path as Href);
        return path !== null;
      }),
    [notifications, notifier],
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
