import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CheckInHandler } from '@/components/checkIn/CheckInHandler';
import { PendingInviteHandler } from '@/components/groups/PendingInviteHandler';
import { AccountStatusHandler } from '@/components/moderation/AccountStatusHandler';
import { PushHandler } from '@/components/notifications/PushHandler';
import { useAccountSync } from '@/hooks/queries/useAccountQueries';
import { useEmergencyContactSync } from '@/hooks/queries/useEmergencyContacts';

/** Puts the tabs beneath a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactNode {
  const isMotionReduced = useReducedMotion();
  useAccountSync();
  useEmergencyContactSync();
  // No screen uses a modal presentation, which on iOS would cover sheets and overlays.
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="photo-viewer" options={{ animation: 'fade' }} />
        <Stack.Screen
          name="recorder/index"
          options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
        />
      </Stack>
      <PushHandler />
      <CheckInHandler />
      <PendingInviteHandler />
      <AccountStatusHandler />
    </>
  );
}
