import type { RiderSummary } from '@kelok/core';

import { useAccount } from './useAccount';

/** The signed-in rider, as the server names them in a response. */
export function useOwnRiderSummary(): RiderSummary {
  const { id, username, avatarUrl } = useAccount();
  return { id, username: username ?? '', avatarUrl };
}
