import { createPrivateKey, type KeyObject } from 'node:crypto';

import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

export const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10_000;

export const appleSettingsSchema = z.object({
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  /** The text of the `.p8` file. Many hosts can store a line break only as `\n`. */
  APPLE_PRIVATE_KEY: z
    .string()
    .includes('BEGIN PRIVATE KEY')
    .transform((key) => key.replaceAll('\\n', '\n')),
});

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

interface AuthorizationGrant {
  clientId: string;
  code: string;
  /** Required for a code from the web flow. */
  redirectUri: string | null;
}

export class AppleTokenClient {
  private readonly privateKey: KeyObject;

  constructor(
    private readonly settings: z.infer<typeof appleSettingsSchema>,
    private readonly sendRequest: (request: Request) => Promise<Response>,
  ) {
    this.privateKey = createPrivateKey(settings.APPLE_PRIVATE_KEY);
  }

  /** Returns null when Apple refuses `code`, which is valid once and for five minutes. */
  async exchangeCode({
    clientId,
    code,
    redirectUri,
  }: AuthorizationGrant): Promise<{ subject: string | undefined; refreshToken: string } | null> {
    const response = await this.postForm('/auth/token', clientId, {
      grant_type: 'authorization_code',
      code,
      ...(redirectUri && { redirect_uri: redirectUri }),
    });
    if (response.status === 400) {
      const { error } = errorResponseSchema.parse(await response.json());
      if (error === 'invalid_grant') return null;
      throw new Error(`Apple's /auth/token refused client ${clientId} with ${error}`);
    }
    if (!response.ok) throw new Error(`Apple's /auth/token returned status ${response.status}`);
    const tokens = tokenResponseSchema.parse(await response.json());
    // The token came directly from Apple over TLS, so its signature needs no check.
    return { subject: decodeJwt(tokens.id_token).sub, refreshToken: tokens.refresh_token };
  }

  async revokeToken(clientId: string, refreshToken: string): Promise<void> {
    const response = await this.postForm('/auth/revoke', clientId, {
      token: refreshToken,
      token_type_hint: 'refresh_token',
    });
    if (!response.ok) throw new Error(`Apple's /auth/revoke returned status ${response.status}`);
  }

  private async postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<Response> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: this.settings.APPLE_KEY_ID })
      .setIssuer(this.settings.APPLE_TEAM_ID)
      .setSubject(clientId)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(this.privateKey);
    return this.sendRequest(
      new Request(APPLE_ORIGIN + path, {
        method: 'POST',
        body: new URLSearchParams({ ...fields, client_id: clientId, client_secret: clientSecret }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      }),
    );
  }
}
