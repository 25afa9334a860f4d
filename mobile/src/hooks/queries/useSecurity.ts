import { authEndpoints, type PasswordChange, type SecuritySummary } from '@kelok/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { showToast } from '@/store/toastStore';

const SECURITY_QUERY_KEY = ['security'];

export function useSecuritySummaryQuery(): UseQueryResult<SecuritySummary> {
  const { api } = useAccountRuntime();
  return useQuery({
    queryKey: SECURITY_QUERY_KEY,
    queryFn: () => api.call(authEndpoints.getSecuritySummary, {}),
    staleTime: 0,
  });
}

export function useChangePasswordMutation(): UseMutationResult<void, Error, PasswordChange> {
  const { api, queryClient } = useAccountRuntime();
  return useMutation({
    // The variables hold passwords, so they leave the cache with the form.
    gcTime: 0,
    mutationFn: (body) => api.call(authEndpoints.changePassword, { body }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SECURITY_QUERY_KEY }),
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { session } = useAppRuntime();
  return useMutation({
    mutationFn: () => session.deleteAccount(),
    onSuccess: () => showToast(t('settings.deletion.done')),
  });
}

export function useSignOutOthersMutation(): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useAccountRuntime();
  return useMutation({
    mutationFn: () => api.call(authEndpoints.signOutOthers, {}),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SECURITY_QUERY_KEY }),
  });
}
