import { create } from 'zustand';

import { hasErrorCode } from '@/api/RequestError';

export const useAccountStatusStore = create(() => ({
  isSuspensionScreenDue: false,
  isBanScreenDue: false,
}));

/** Asks for the status screen that explains `error`, if a sanction caused it. */
export function requestStatusScreen(error: Error): void {
  if (hasErrorCode(error, 'account_banned', 'account_suspended')) {
    const isBanned = error.code === 'account_banned';
    useAccountStatusStore.setState({ isBanScreenDue: isBanned, isSuspensionScreenDue: !isBanned });
  }
}
