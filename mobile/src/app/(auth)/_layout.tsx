import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccountStatusStore } from '@/store/accountStatusStore';
import { useSignUpStore } from '@/store/signUpStore';

export default function AuthLayout(): ReactNode {
  const hasCompletedWelcome = useSignUpStore((progress) => progress.hasCompletedWelcome);
  const isBanScreenDue = useAccountStatusStore((state) => state.isBanScreenDue);
  // The first available screen is the initial one: Welcome on first launch, Sign-in afterwards.
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isBanScreenDue}>
        <Stack.Screen name="banned" />
      </Stack.Protected>
      <Stack.Protected guard={!isBanScreenDue && hasCompletedWelcome}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="forgot-password" />
        <Stack.Screen name="enter-code" />
      </Stack.Protected>
      <Stack.Protected guard={!isBanScreenDue && !hasCompletedWelcome}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
