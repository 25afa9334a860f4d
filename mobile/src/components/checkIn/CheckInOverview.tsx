import type { SafetyAlert } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeliveryRow } from '@/components/safety/DeliveryRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Notice } from '@/components/ui/Notice';
import type { CurrentCheckIn } from '@/hooks/queries/useCheckIn';
import { useAccountRuntime } from '@/hooks/useAccount';
import { isConfirmed } from '@/lib/checkIn/localCheckIn';
import { navigateBack } from '@/lib/navigateBack';
import { requestConfirmation } from '@/store/confirmationStore';

import { ArrivalTimeCard } from './ArrivalTimeCard';
import { CheckInAnswers } from './CheckInAnswers';
import { CheckInSchedule } from './CheckInSchedule';
import { CheckInStatusCard } from './CheckInStatusCard';
import { TrackingPage } from './TrackingPage';

function AlertResults({ alert: { failureReason, deliveries } }: { alert: SafetyAlert }): ReactNode {
  const { t } = useTranslation();
  if (failureReason) {
    return (
      <Notice tone="error" icon="user-x" message={t(`safety.status.${failureReason}.title`)} />
    );
  }
  return (
    <View>
      {deliveries.map((delivery) => (
        <DeliveryRow key={delivery.phoneE164} delivery={delivery} />
      ))}
    </View>
  );
}

export function CheckInOverview({ checkIn }: { checkIn: CurrentCheckIn }): ReactNode {
  const { t } = useTranslation();
  const { tracking } = useAccountRuntime();
  const { state, status, arriveByMs, confirmed } = checkIn;

  async function confirmCancel(): Promise<void> {
    const shouldCancel = await requestConfirmation({
      title: t('checkIn.cancelTitle'),
      message: t('checkIn.cancelMessage'),
      confirmLabel: t('checkIn.cancel'),
      isDestructive: true,
    });
    if (shouldCancel) tracking.checkIn.endCheckIn('cancelled');
  }

  function dismissResult(): void {
    tracking.checkIn.setValue(null);
    navigateBack();
  }

  const doneButton = status === 'resolved' && (
    <ActionButton
      label={t('common.done')}
      appearance="outlined"
      size="glove"
      onPress={dismissResult}
    />
  );
  return (
    <TrackingPage
      title={t('checkIn.title')}
      footer={state === 'armed' ? <CheckInAnswers /> : doneButton}
    >
      {/* With no ride recording, retries stop when the screen goes off. */}
      {!isConfirmed(checkIn) && <KeepAwake />}
      <CheckInStatusCard checkIn={checkIn} />
      {status === 'armed' && <ArrivalTimeCard arriveByMs={arriveByMs} />}
      {status === 'overdue' && confirmed?.alert && <AlertResults alert={confirmed.alert} />}
      {state === 'armed' && status !== 'overdue' && (
        <>
          {status !== 'notArmed' && status !== 'unconfirmed' && (
            <CheckInSchedule arriveByMs={arriveByMs} />
          )}
          <ActionButton
            label={t('checkIn.cancel')}
            appearance="destructiveLink"
            onPress={confirmCancel}
          />
        </>
      )}
    </TrackingPage>
  );
}
