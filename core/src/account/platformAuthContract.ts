import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { createTokenSchema } from '../contract/primitives';
import { consentSchema, sessionSchema } from './authContract';

/** Apple's web flow ends at `kelok://<this host>?identityToken=…&authorizationCode=…`. */
export const APPLE_RETURN_HOST = 'apple-sign-in';

const identityTokenSchema = createTokenSchema(8000);
const authorizationCodeSchema = createTokenSchema(500);

const platformCredentialSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('apple'),
    identityToken: identityTokenSchema,
    authorizationCode: authorizationCodeSchema,
    nonce: createTokenSchema(100),
  }),
  // Google's library cannot put a nonce in its token.
  z.object({ provider: z.literal('google'), identityToken: identityTokenSchema }),
]);
export type PlatformCredential = z.infer<typeof platformCredentialSchema>;
export type IdentityProvider = PlatformCredential['provider'];

const appleChallengeSchema = z.object({
  /** Stays in the app until `signIn`, so an intercepted identity token is useless. */
  nonce: z.string(),
  /** The value to give to Apple as the nonce. */
  nonceHash: z.string(),
  /** Starts Apple's web flow, for Android. Null when the server has no Services ID. */
  webUrl: z.string().nullable(),
});
export type AppleChallenge = z.infer<typeof appleChallengeSchema>;

/** The form that Apple's page posts: `id_token` and `code`, or `error`. */
export const appleCallbackFormSchema = z.object({
  id_token: identityTokenSchema.optional(),
  code: authorizationCodeSchema.optional(),
});

export const platformAuthEndpoints = {
  createAppleChallenge: {
    method: 'post',
    path: '/auth/platform/apple/challenge',
    summary: 'Issue a single-use nonce for Sign in with Apple',
    response: appleChallengeSchema,
  },
  receiveAppleCallback: {
    method: 'post',
    path: '/auth/platform/apple/callback',
    summary: "Receive the form of Apple's web flow and redirect to the Android app",
    form: { contentType: 'application/x-www-form-urlencoded', schema: appleCallbackFormSchema },
    rawResponse: { statuses: [303] },
  },
  signIn: {
    method: 'post',
    path: '/auth/platform',
    summary: 'Sign in with an Apple or Google identity token; a new account requires consent',
    body: platformCredentialSchema.and(z.object({ consent: consentSchema.optional() })),
    response: sessionSchema,
  },
} satisfies Record<string, Endpoint>;
