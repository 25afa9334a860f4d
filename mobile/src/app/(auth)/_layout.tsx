import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useSignUpStore } from '@/store/signUpStore';

export default function AuthLayout(): ReactNode {
  const hasCompletedWelcome = useSignUpStore((progress) => progress.hasCompletedWelcome);
  // The first available screen is the initial one: Welcome on first launch, Sign-in afterwards.
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasCompletedWelcome}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="forgot-password" />
        <Stack.Screen name="enter-code" />
      </Stack.Protected>
      <Stack.Protected guard={!hasCompletedWelcome}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
