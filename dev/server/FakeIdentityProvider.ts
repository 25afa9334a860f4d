import { generateKeyPairSync, randomUUID } from 'node:crypto';

import type { IdentityProvider } from '@kelok/core';
import { APPLE_ORIGIN, AppleTokenClient } from '@kelok/server/adapters/AppleTokenClient';
import type { IdentityProviders } from '@kelok/server/adapters/IdentityProviders';
import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  jwtVerify,
  SignJWT,
  type GenerateKeyPairResult,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';

export const FAKE_IDENTITY_ENVIRONMENT = {
  APP_ID: 'app.kelok',
  APPLE_SERVICES_ID: 'app.kelok.web',
  GOOGLE_CLIENT_IDS: 'kelok-test.apps.googleusercontent.com',
};

const KEY_ID = 'local-key';
const TEAM_ID = 'TESTTEAM00';
const TOKEN_TTL_S = 3600;
const DEFAULT_CLAIMS = {
  apple: { iss: APPLE_ORIGIN, aud: FAKE_IDENTITY_ENVIRONMENT.APP_ID, email_verified: 'true' },
  google: {
    iss: 'https://accounts.google.com',
    aud: FAKE_IDENTITY_ENVIRONMENT.GOOGLE_CLIENT_IDS,
    email_verified: true,
  },
};

interface Grant {
  claims: JWTPayload;
  identityToken: string;
}

/**
 * Stands for Apple and Google. It signs tokens with a local key and answers Apple's token requests
 * in process, so the real verifier and the real Apple client always run.
 */
export class FakeIdentityProvider {
  readonly revokedSubjects: unknown[] = [];
  private readonly grantsByCode = new Map<string, Grant>();
  private readonly grantsByRefreshToken = new Map<string, Grant>();
  private readonly clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  private signingKeys: Promise<GenerateKeyPairResult> | undefined;

  createProviders(): IdentityProviders {
    const keySet: JWTVerifyGetKey = async (header, token) => {
      const key = await exportJWK((await this.getSigningKeys()).publicKey);
      return createLocalJWKSet({ keys: [{ ...key, kid: KEY_ID }] })(header, token);
    };
    const settings = {
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: 'TESTKEY000',
      APPLE_PRIVATE_KEY: this.clientKeys.privateKey
        .export({ type: 'pkcs8', format: 'pem' })
        .toString(),
    };
    return {
      keySets: { apple: keySet, google: keySet },
      appleTokens: new AppleTokenClient(settings, (request) => this.handleAppleRequest(request)),
    };
  }

  /** Returns what the provider's dialog gives to the app. */
  async issueTokens(
    provider: IdentityProvider,
    overrides: JWTPayload,
  ): Promise<{ identityToken: string; authorizationCode: string }> {
    const exp = Math.floor(Date.now() / 1000) + TOKEN_TTL_S;
    const claims = { ...DEFAULT_CLAIMS[provider], exp, ...overrides };
    const identityToken = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign((await this.getSigningKeys()).privateKey);
    const authorizationCode = randomUUID();
    this.grantsByCode.set(authorizationCode, { claims, identityToken });
    return { identityToken, authorizationCode };
  }

  /** Generated on first use, because an RSA key is slow to make and most tests need none. */
  private getSigningKeys(): Promise<GenerateKeyPairResult> {
    this.signingKeys ??= generateKeyPair('RS256');
    return this.signingKeys;
  }

  private async handleAppleRequest(request: Request): Promise<Response> {
    const form = Object.fromEntries(new URLSearchParams(await request.text()));
    const { client_id: clientId, client_secret: clientSecret = '', code = '', token = '' } = form;
    await jwtVerify(clientSecret, this.clientKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      audience: APPLE_ORIGIN,
      subject: clientId,
    });
    if (request.url === `${APPLE_ORIGIN}/auth/revoke`) {
      this.revokedSubjects.push(this.grantsByRefreshToken.get(token)?.claims.sub);
      return new Response();
    }

    const grant = this.grantsByCode.get(code);
    this.grantsByCode.delete(code);
    const isWebFlow = clientId === FAKE_IDENTITY_ENVIRONMENT.APPLE_SERVICES_ID;
    if (!grant || grant.claims.aud !== clientId || (isWebFlow && !form.redirect_uri)) {
      return Response.json({ error: 'invalid_grant' }, { status: 400 });
    }
    const refreshToken = `refresh-${randomUUID()}`;
    this.grantsByRefreshToken.set(refreshToken, grant);
    return Response.json({ refresh_token: refreshToken, id_token: grant.identityToken });
  }
}
