import {
  ERROR_STATUSES,
  platformAuthEndpoints,
  type IdentityProvider,
  type PlatformCredential,
} from '@kelok/core';

import { RequestError } from '@/api/RequestError';
import type { SignInOutcome } from '@/device/PlatformSignIn';
import type { AppRuntime } from '@/lib/runtime/createAppRuntime';

function extractTokens<Tokens>(outcome: SignInOutcome<Tokens>): Tokens | null {
  if (outcome === 'unavailable') {
    const message = 'the provider is unavailable on this phone';
    throw new RequestError('provider_disabled', message, ERROR_STATUSES.provider_disabled);
  }
  return outcome === 'cancelled' ? null : outcome;
}

/** Shows the provider's dialog. Returns null when the rider closes it. */
export async function requestPlatformCredential(
  { publicApi, services: { platformSignIn, status } }: AppRuntime,
  provider: IdentityProvider,
): Promise<PlatformCredential | null> {
  if (!status.getState().isOnline) throw new RequestError('unreachable', 'the phone is offline');
  if (provider === 'google') {
    const tokens = extractTokens(await platformSignIn.signInWithGoogle());
    return tokens && { provider, ...tokens };
  }
  const { nonce, ...challenge } = await publicApi.call(
    platformAuthEndpoints.createAppleChallenge,
    {},
  );
  const tokens = extractTokens(await platformSignIn.signInWithApple(challenge));
  return tokens && { provider, nonce, ...tokens };
}
