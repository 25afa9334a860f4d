import { platformAuthEndpoints, type IdentityProvider, type PlatformCredential } from '@kelok/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '@/api/RequestError';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { requestPlatformCredential } from '@/lib/auth/requestPlatformCredential';
import { requestStatusScreen } from '@/store/accountStatusStore';
import { useSignUpStore } from '@/store/signUpStore';

import { createConsent } from './useAuthMutations';

export interface PlatformSignInFlow {
  pendingProvider: IdentityProvider | null;
  error: Error | null;
  /** True when the identity has no account, and Welcome was completed by an earlier rider. */
  needsConsent: boolean;
  startSignIn: (provider: IdentityProvider) => void;
  resumeWithConsent: () => void;
  cancelConsent: () => void;
}

interface SignInAttempt {
  provider: IdentityProvider;
  /** Skips the provider's dialog. */
  knownCredential?: PlatformCredential;
}

export function usePlatformSignIn(): PlatformSignInFlow {
  const runtime = useAppRuntime();
  const [heldCredential, setHeldCredential] = useState<PlatformCredential | null>(null);

  async function signIn({ provider, knownCredential }: SignInAttempt): Promise<void> {
    const credential = knownCredential ?? (await requestPlatformCredential(runtime, provider));
    if (!credential) return;
    const { birthDate } = useSignUpStore.getState();
    const body = { ...credential, consent: birthDate ? createConsent(birthDate) : undefined };
    await runtime.publicApi.call(platformAuthEndpoints.signIn, { body }).then(
      (session) => runtime.session.signIn(session),
      (error: unknown) => {
        if (!hasErrorCode(error, 'consent_required')) throw error;
        setHeldCredential(credential);
      },
    );
  }
  // The variables can hold an identity token, so they leave the cache with the screen.
  const mutation = useMutation({ gcTime: 0, mutationFn: signIn, onError: requestStatusScreen });

  return {
    pendingProvider: mutation.isPending ? mutation.variables.provider : null,
    error: mutation.error,
    needsConsent: heldCredential !== null,
    startSignIn(provider) {
      if (!mutation.isPending) mutation.mutate({ provider });
    },
    resumeWithConsent() {
      if (!heldCredential) return;
      mutation.mutate({ provider: heldCredential.provider, knownCredential: heldCredential });
      setHeldCredential(null);
    },
    cancelConsent: () => setHeldCredential(null),
  };
}
