import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAppRuntime, useSessionState } from '@/hooks/useAppRuntime';
import { logError } from '@/lib/logError';
import { answerConfirmation } from '@/store/confirmationStore';
import { useSosStore } from '@/store/sosStore';

import { AlertOverlay } from './AlertOverlay';

function useSosShortcut(): void {
  const { t } = useTranslation();
  const {
    services: { sosShortcut },
    session,
  } = useAppRuntime();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(() => {
    sosShortcut
      .setLabels({ title: t('safety.sos.title'), subtitle: t('safety.sos.send') })
      .catch((error: unknown) => logError('cannot set the SOS shortcut', error));
  }, [sosShortcut, t]);

  useEffect(
    () =>
      sosShortcut.addListener(() => {
        if (!session.store.getState().account?.username) return;
        // Each of these would cover Cancel.
        Keyboard.dismiss();
        dismissSheets();
        answerConfirmation(false);
        useSosStore.setState({ hold: 'automatic', isTestMode: false });
        router.navigate('/sos');
      }),
    [sosShortcut, session, dismissSheets],
  );
}

/** Mounted at the root, outside the sign-in guard, so that alerts outlive the session. */
export function SafetyLayer(): ReactNode {
  const { accountRuntime } = useSessionState();
  useSosShortcut();
  return accountRuntime && <AlertOverlay />;
}
