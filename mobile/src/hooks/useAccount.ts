import type { Account } from '@kelok/core';
import { createContext, use } from 'react';

import type { AccountRuntime } from '@/lib/runtime/AccountRuntime';

export const AccountContext = createContext<Account | null>(null);
export const AccountRuntimeContext = createContext<AccountRuntime | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountProvider');
  return account;
}

export function useAccountRuntime(): AccountRuntime {
  const accountRuntime = use(AccountRuntimeContext);
  if (!accountRuntime) throw new Error('useAccountRuntime was called outside AccountProvider');
  return accountRuntime;
}
