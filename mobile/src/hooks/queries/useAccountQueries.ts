import {
  accountEndpoints,
  type AccountChanges,
  type Privacy,
  type ProfileFields,
} from '@kelok/core';
import {
  useMutation,
  useMutationState,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount, useAccountRuntime } from '@/hooks/useAccount';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import type { Photo } from '@/lib/media/photo';
import { sendWithPhotos } from '@/lib/media/sendWithPhotos';
import { useLanguage } from '@/store/settingsStore';
import { showToast } from '@/store/toastStore';

export const ACCOUNT_QUERY_KEY = ['account'];
const PRIVACY_MUTATION_KEY = ['privacy'];

/**
 * Keeps the stored account current, and gives the server the phone's language, in which it writes
 * to the rider. It runs again on focus and on reconnection, which covers a change made offline.
 */
export function useAccountSync(): void {
  const { session } = useAppRuntime();
  const { api } = useAccountRuntime();
  const language = useLanguage();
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

function useAccountUpdate(): (changes: AccountChanges) => Promise<void> {
  const { session } = useAppRuntime();
  const { api, queryClient } = useAccountRuntime();
  return async (body) => {
    const account = await api.call(accountEndpoints.update, { body });
    await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
    await session.updateAccount(account);
  };
}

type ProfileFormValues = Partial<ProfileFields> & { avatar: Photo | null };

export function useUpdateProfileMutation(): UseMutationResult<void, Error, ProfileFormValues> {
  const runtime = useAccountRuntime();
  const updateAccount = useAccountUpdate();
  return useMutation({
    async mutationFn({ avatar, ...fields }) {
      await sendWithPhotos(runtime, avatar ? [avatar] : [], ([avatarId = null]) =>
        updateAccount({ ...fields, avatarId }),
      );
      // The username and the photo appear in every feature's responses.
      void runtime.queryClient.invalidateQueries();
    },
  });
}

/**
 * A change is sent at once and rolls back if it fails. In the outbox it would look like protection
 * that the server does not give yet.
 */
export function usePrivacy(): {
  privacy: Privacy;
  update: UseMutationResult<void, Error, Partial<Privacy>>;
} {
  const { privacy } = useAccount();
  const updateAccount = useAccountUpdate();
  const { t } = useTranslation();
  const update = useMutation({
    mutationKey: PRIVACY_MUTATION_KEY,
    scope: { id: 'privacy' },
    mutationFn: (changes: Partial<Privacy>) => updateAccount({ privacy: changes }),
    // The rider may have left the screen by now.
    onError: () => showToast(t('profile.privacy.notSaved')),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: PRIVACY_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  return { privacy: Object.assign({ ...privacy }, ...pendingChanges), update };
}
