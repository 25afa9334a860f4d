import { useIsMutating } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useOpenAlerts } from '@/hooks/queries/useAlerts';
import { useAccountRuntime } from '@/hooks/useAccount';
import { findVisibleAlert, getDeadlineMs } from '@/lib/safety/localAlert';

import { AlertStatusPage } from './AlertStatusPage';
import { CountdownPage } from './CountdownPage';
import { COMPOSER_MUTATION_KEY } from './TextContactButton';

/** Shows the countdown, and then the alert's results, over every screen, sheet and dialog. */
export function AlertOverlay(): ReactNode {
  const { alerts } = useAccountRuntime().safety;
  const alert = findVisibleAlert(useOpenAlerts());
  const isComposerOpen = useIsMutating({ mutationKey: COMPOSER_MUTATION_KEY }) > 0;
  const alertId = alert?.id;
  useEffect(() => {
    if (alertId) Keyboard.dismiss();
  }, [alertId]);
  if (!alert) return null;

  const isCounting = alert.state === 'counting';
  const page = isCounting ? (
    <CountdownPage
      deadlineMs={getDeadlineMs(alert)}
      onCancel={() => alerts.cancelAlert(alert.id)}
      onSend={() => alerts.sendAlert(alert.id)}
    />
  ) : (
    <AlertStatusPage key={`${alert.id}:${alert.state}`} alert={alert} />
  );

  // iOS cannot present a modal over another one, and its window overlay would cover the composer.
  if (Platform.OS === 'ios') {
    return (isCounting || !isComposerOpen) && <FullWindowOverlay>{page}</FullWindowOverlay>;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => alerts.setHidden(alert.id, !isCounting)}
    >
      {page}
    </Modal>
  );
}
