import type { IdentityProvider } from '@kelok/core';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

import { parseEnvironment, type Environment } from '../config';
import { APPLE_ORIGIN, appleSettingsSchema, AppleTokenClient } from './AppleTokenClient';

export interface IdentityProviders {
  /** The public keys that verify each provider's identity tokens. */
  keySets: Record<IdentityProvider, JWTVerifyGetKey>;
  /** Null turns Sign in with Apple off. */
  appleTokens: AppleTokenClient | null;
}

export function createIdentityProviders(environment: Environment): IdentityProviders {
  const hasAppleSettings = Object.keys(appleSettingsSchema.shape).some((name) => environment[name]);
  return {
    keySets: {
      apple: createRemoteJWKSet(new URL('/auth/keys', APPLE_ORIGIN)),
      google: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    },
    appleTokens: hasAppleSettings
      ? new AppleTokenClient(parseEnvironment(appleSettingsSchema, environment), fetch)
      : null,
  };
}
