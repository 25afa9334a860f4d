import type { RiderSummary } from '@kelok/core';

import { useAccount } from './useAccount';

/** The signed-in rider, as the server names them in a response. */
export function useOwnRiderSummary(): RiderSummary {
  const { id, username, avatar } = useAccount();
  return { id, username: username ?? '', avatar };
}
