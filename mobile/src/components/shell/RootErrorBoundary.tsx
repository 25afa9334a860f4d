import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AlertOverlay } from '@/components/safety/AlertOverlay';
import { useSessionState } from '@/hooks/useAppRuntime';

import { AccountProvider } from './AccountProvider';
import { RenderErrorPage } from './RenderErrorPage';

/** It replaces the root layout while detection goes on, so it shows the countdown too. */
export function RootErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  const { accountRuntime } = useSessionState();
  return (
    <AccountProvider>
      <RenderErrorPage {...props} />
      {accountRuntime && <AlertOverlay />}
    </AccountProvider>
  );
}
