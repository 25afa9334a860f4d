import { addHours } from 'date-fns/addHours';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import {
  useEmergencyContacts,
  useEmergencyContactSync,
} from '@/hooks/queries/useEmergencyContacts';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';
import { useNow } from '@/hooks/useNow';

import { ArrivalTimeField } from './ArrivalTimeField';
import { CheckInSchedule } from './CheckInSchedule';
import { TrackingPage } from './TrackingPage';

function CheckInForm(): ReactNode {
  const { t } = useTranslation();
  const { tracking } = useAccountRuntime();
  const { access, requestAccess } = useNotificationAccess();
  const nowMs = useNow(1000);
  const [arriveByMs, setArriveByMs] = useState(() =>
    roundToNearestMinutes(addHours(nowMs, 1), { nearestTo: 15, roundingMethod: 'ceil' }).getTime(),
  );

  function armCheckIn(): void {
    tracking.checkIn.armCheckIn(arriveByMs);
    if (access === 'undetermined') requestAccess();
  }

  return (
    <TrackingPage
      title={t('checkIn.title')}
      footer={
        <ActionButton
          label={t('checkIn.arm')}
          icon="shield"
          appearance="highlighted"
          size="glove"
          isDisabled={arriveByMs <= nowMs}
          onPress={armCheckIn}
        />
      }
    >
      <ArrivalTimeField arriveByMs={arriveByMs} nowMs={nowMs} onChange={setArriveByMs} />
      <CheckInSchedule arriveByMs={arriveByMs} />
    </TrackingPage>
  );
}

export function CheckInSetup(): ReactNode {
  const { t } = useTranslation();
  const query = useEmergencyContactSync();
  const contacts = useEmergencyContacts();
  if (contacts?.length) return <CheckInForm />;
  return (
    <TrackingPage title={t('checkIn.title')}>
      {contacts ? (
        <StatusMessage
          icon="users"
          title={t('safety.contacts.emptyTitle')}
          message={t('checkIn.needsContact')}
          action={{
            label: t('safety.contacts.add'),
            onPress: () => router.push('/safety/contact'),
          }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows pictureSize={44} />} />
      )}
    </TrackingPage>
  );
}
