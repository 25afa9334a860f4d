import { accountEndpoints, type ProfileFields } from '@kelok/core';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useSettingsStore } from '@/store/settingsStore';

export const ACCOUNT_QUERY_KEY = ['account'];

/**
 * Keeps the stored account current, and gives the server the phone's language, in which it writes
 * to the rider. It runs again on focus and on reconnection, which covers a change made offline.
 */
export function useAccountSync(): void {
  const { session } = useAppRuntime();
  const { api } = useAccountRuntime();
  const language = useSettingsStore((settings) => settings.language);
  useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, language],
    gcTime: 0,
    meta: { isTransient: true },
    async queryFn({ signal }) {
      const stored = await api.call(accountEndpoints.get, {}, { signal });
      const account =
        stored.language === language
          ? stored
          : await api.call(accountEndpoints.update, { body: { language } }, { signal });
      await session.updateAccount(account);
      return account;
    },
  });
}

export function useUpdateProfileMutation(): UseMutationResult<void, Error, Partial<ProfileFields>> {
  const { session } = useAppRuntime();
  const { api, queryClient } = useAccountRuntime();
  return useMutation({
    async mutationFn(body) {
      const account = await api.call(accountEndpoints.update, { body });
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      await session.updateAccount(account);
    },
  });
}
