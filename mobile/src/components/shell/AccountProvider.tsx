import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { createQueryClient } from '@/api/createQueryClient';
import { AccountContext, AccountRuntimeContext } from '@/hooks/useAccount';
import { useSessionState } from '@/hooks/useAppRuntime';

const signedOutQueryClient = createQueryClient();

/**
 * Provides the account and its query cache to screens and sheets. After sign-out it keeps providing
 * the closed account, because a screen or a sheet renders until its exit animation ends.
 */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSessionState();
  const [lastSession, setLastSession] = useState(session);
  if (session.account && session !== lastSession) setLastSession(session);
  const { account, accountRuntime } = lastSession;

  return (
    <QueryClientProvider client={accountRuntime?.queryClient ?? signedOutQueryClient}>
      <AccountRuntimeContext value={accountRuntime}>
        <AccountContext value={account}>{children}</AccountContext>
      </AccountRuntimeContext>
    </QueryClientProvider>
  );
}
