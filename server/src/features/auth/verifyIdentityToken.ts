import { emailSchema, type IdentityProvider } from '@kelok/core';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { APPLE_ORIGIN } from '../../adapters/AppleTokenClient';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';

const ISSUERS = {
  apple: [APPLE_ORIGIN],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

const claimsSchema = z.object({
  sub: z.string().min(1),
  aud: z.string(),
  nonce: z.string().optional(),
  email: z.string().optional(),
  /** Apple sends a boolean or its string. */
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

export interface VerifiedIdentity {
  subject: string;
  audience: string;
  nonce: string | undefined;
  /** Undefined unless the provider has verified it. */
  email: string | undefined;
}

function listAudiences({ config }: ServerContext, provider: IdentityProvider): string[] {
  if (provider === 'google') return config.GOOGLE_CLIENT_IDS;
  return config.APPLE_SERVICES_ID ? [config.APP_ID, config.APPLE_SERVICES_ID] : [config.APP_ID];
}

/** Separates a key set that cannot be fetched from a token that names an unknown key. */
function createKeyResolver(context: ServerContext, provider: IdentityProvider): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await context.identityProviders.keySets[provider](header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      context.logger.error({ err: error, provider }, 'identity key set is unavailable');
      throw new ApiError('unavailable', `the key set of ${provider} cannot be fetched`);
    }
  };
}

/** Checks signature, issuer, audience and expiry. */
export async function verifyIdentityToken(
  context: ServerContext,
  provider: IdentityProvider,
  identityToken: string,
): Promise<VerifiedIdentity> {
  const audience = listAudiences(context, provider);
  if (audience.length === 0) {
    throw new ApiError('provider_disabled', `${provider} has no configured audience`);
  }
  try {
    const { payload } = await jwtVerify(identityToken, createKeyResolver(context, provider), {
      algorithms: ['RS256'],
      issuer: ISSUERS[provider],
      audience,
      requiredClaims: ['exp'],
      currentDate: context.clock.now(),
    });
    const claims = claimsSchema.parse(payload);
    const email = claims.email_verified ? emailSchema.safeParse(claims.email).data : undefined;
    return { subject: claims.sub, audience: claims.aud, nonce: claims.nonce, email };
  } catch (error) {
    if (!(error instanceof errors.JOSEError || error instanceof z.ZodError)) throw error;
    throw new ApiError('identity_rejected', `identityToken is invalid: ${error.message}`);
  }
}
