import { authEndpoints, type Consent, type Session } from '@kelok/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/ApiClient';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { getUtcOffsetMinutes } from '@/lib/calendarDates';
import { requestStatusScreen } from '@/store/accountStatusStore';
import { useSettingsStore } from '@/store/settingsStore';
import { useSignUpStore } from '@/store/signUpStore';

type Mutation<Values> = UseMutationResult<void, Error, Values>;

interface Credentials {
  email: string;
  password: string;
}

export function createConsent(birthDate: string): Consent {
  return {
    birthDate,
    utcOffsetMinutes: getUtcOffsetMinutes(Date.now()),
    legalAccepted: true,
    language: useSettingsStore.getState().language,
  };
}

/** A request that ends with the rider signed in. */
function useSessionMutation<Values>(
  requestSession: (api: ApiClient, values: Values) => Promise<Session>,
): Mutation<Values> {
  const { publicApi, session } = useAppRuntime();
  return useMutation({
    // The variables hold a password, so they leave the cache with the form.
    gcTime: 0,
    onError: requestStatusScreen,
    mutationFn: async (values) => session.signIn(await requestSession(publicApi, values)),
  });
}

export function useSignInMutation(): Mutation<Credentials> {
  return useSessionMutation((api, body) => api.call(authEndpoints.signIn, { body }));
}

export function useVerifyEmailMutation(challengeId: string): Mutation<{ code: string }> {
  return useSessionMutation((api, { code }) =>
    api.call(authEndpoints.verifyEmail, { body: { challengeId, code } }),
  );
}

export function useResetPasswordMutation(
  challengeId: string,
): Mutation<{ code: string; password: string }> {
  return useSessionMutation((api, values) =>
    api.call(authEndpoints.confirmPasswordReset, { body: { challengeId, ...values } }),
  );
}

export function useSignUpMutation(birthDate: string): Mutation<Credentials> {
  const { publicApi } = useAppRuntime();
  return useMutation({
    gcTime: 0,
    async mutationFn(credentials) {
      const body = { ...credentials, ...createConsent(birthDate) };
      const { challengeId } = await publicApi.call(authEndpoints.signUp, { body });
      useSignUpStore.setState({ challenge: { purpose: 'signUp', challengeId, email: body.email } });
    },
  });
}

export function useRequestPasswordResetMutation(): Mutation<{ email: string }> {
  const { publicApi } = useAppRuntime();
  return useMutation({
    async mutationFn(body) {
      const { challengeId } = await publicApi.call(authEndpoints.requestPasswordReset, { body });
      useSignUpStore.setState({ challenge: { purpose: 'passwordReset', challengeId, ...body } });
    },
  });
}

export function useResendCodeMutation(challengeId: string): Mutation<void> {
  const { publicApi } = useAppRuntime();
  return useMutation({
    mutationFn: () => publicApi.call(authEndpoints.resendCode, { body: { challengeId } }),
  });
}
