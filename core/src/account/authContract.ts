import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { idSchema, isStorableText, utcOffsetMinutesSchema } from '../contract/primitives';
import { accountSchema } from './accountContract';
import { languageSchema } from './language';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_TTL_MINUTES = 15;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

// Keyboards differ in how they compose accented letters; NFKC makes the passwords equal.
export const enteredPasswordSchema = z
  .string()
  .normalize('NFKC')
  .min(1)
  .max(MAX_PASSWORD_LENGTH)
  .refine(isStorableText, 'contains NUL or a lone surrogate');
export const newPasswordSchema = enteredPasswordSchema.min(MIN_PASSWORD_LENGTH);

const emailCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`));

/** What the Welcome screen collects; every way of creating an account requires it. */
export const consentSchema = z.object({
  birthDate: z.iso.date().refine((date) => date >= '1900', 'is before the year 1900'),
  /** The phone's offset, which decides the rider's current calendar date. */
  utcOffsetMinutes: utcOffsetMinutesSchema.default(0),
  legalAccepted: z.literal(true),
  language: languageSchema,
});
export type Consent = z.infer<typeof consentSchema>;

export const sessionSchema = z.object({ token: z.string(), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;

const challengeSchema = z.object({ challengeId: idSchema });

export const securitySummarySchema = z.object({
  signInMethod: z.enum(['email', 'apple', 'google']),
  otherSessionCount: z.int(),
});
export type SecuritySummary = z.infer<typeof securitySummarySchema>;

const passwordChangeSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const authEndpoints = {
  signUp: {
    method: 'post',
    path: '/auth/sign-up',
    summary: 'Start a sign-up and send its code by e-mail',
    body: consentSchema.extend({ email: emailSchema, password: newPasswordSchema }),
    response: challengeSchema,
  },
  verifyEmail: {
    method: 'post',
    path: '/auth/verify-email',
    summary: 'Create the account of a sign-up from its code',
    body: challengeSchema.extend({ code: emailCodeSchema }),
    response: sessionSchema,
  },
  resendCode: {
    method: 'post',
    path: '/auth/resend-code',
    summary: 'Replace the code of a sign-up or a password reset',
    body: challengeSchema,
  },
  signIn: {
    method: 'post',
    path: '/auth/sign-in',
    summary: 'Sign in with e-mail and password',
    body: z.object({ email: emailSchema, password: enteredPasswordSchema }),
    response: sessionSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the current session',
  },
  requestPasswordReset: {
    method: 'post',
    path: '/auth/password-reset',
    summary: 'Send a password reset code by e-mail',
    body: z.object({ email: emailSchema }),
    response: challengeSchema,
  },
  confirmPasswordReset: {
    method: 'post',
    path: '/auth/password-reset/confirm',
    summary: 'Set a new password from a code and revoke all other sessions',
    body: challengeSchema.extend({ code: emailCodeSchema, password: newPasswordSchema }),
    response: sessionSchema,
  },
  changePassword: {
    method: 'post',
    path: '/auth/change-password',
    summary: 'Change the password and revoke all other sessions',
    body: passwordChangeSchema,
  },
  signOutOthers: {
    method: 'post',
    path: '/auth/sign-out-others',
    summary: 'Revoke all sessions except the current one',
  },
  getSecuritySummary: {
    method: 'get',
    path: '/me/security',
    summary: 'Get the sign-in method and the number of other sessions',
    response: securitySummarySchema,
  },
} satisfies Record<string, Endpoint>;
