import '@/i18n/i18n';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SafetyLayer } from '@/components/safety/SafetyLayer';
import { AccountProvider } from '@/components/shell/AccountProvider';
import { NavigationThemeProvider } from '@/components/shell/NavigationThemeProvider';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { Toast } from '@/components/ui/Toast';
import { useAppRuntime, useSessionState } from '@/hooks/useAppRuntime';
import { FONT_ASSETS } from '@/theme/fontAssets';

export { RootErrorBoundary as ErrorBoundary } from '@/components/shell/RootErrorBoundary';

void SplashScreen.preventAutoHideAsync();

/** True once fonts and stored state are loaded. A failure to load state goes to the error boundary. */
function useIsReady(): boolean {
  const { restoration } = useAppRuntime();
  const { status } = useSessionState();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [restorationError, setRestorationError] = useState<Error | null>(null);
  useEffect(() => void restoration.catch(setRestorationError), [restoration]);
  if (restorationError) throw restorationError;
  return status !== 'restoring' && (areFontsLoaded || fontError !== null);
}

export default function RootLayout(): ReactNode {
  const { status, account } = useSessionState();
  const isReady = useIsReady();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  const isSignedIn = status === 'signedIn';
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <NavigationThemeProvider>
          <AccountProvider>
            <BottomSheetModalProvider>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={isSignedIn && !!account?.username}>
                  <Stack.Screen name="(app)" />
                </Stack.Protected>
                <Stack.Protected guard={isSignedIn && !account?.username}>
                  <Stack.Screen name="profile-setup" />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                  <Stack.Screen name="(auth)" />
                </Stack.Protected>
                <Stack.Protected guard={!!account?.username}>
                  <Stack.Screen name="sos" />
                </Stack.Protected>
                <Stack.Protected guard={isSignedIn}>
                  <Stack.Screen name="delete-account" />
                </Stack.Protected>
              </Stack>
              <SafetyLayer />
            </BottomSheetModalProvider>
            <Toast />
            <ConfirmationDialog />
          </AccountProvider>
        </NavigationThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
