import { router } from 'expo-router';
import { useEffect } from 'react';

import { useTrackingSync } from '@/hooks/queries/useCheckIn';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';

/** The part of a check-in's upkeep that needs the app on screen. */
export function CheckInHandler(): null {
  const { services, tracking } = useAccountRuntime();
  const { access } = useNotificationAccess();
  useTrackingSync();

  useEffect(() => {
    if (access === 'granted') void tracking.reminders.reschedule();
  }, [access, tracking]);

  useEffect(
    () =>
      services.notifier.addResponseHandler(({ actionId, data }) => {
        const isReminderTap = actionId === null && 'checkInId' in data;
        if (isReminderTap) router.navigate('/check-in');
        return isReminderTap;
      }),
    [services],
  );
  return null;
}
