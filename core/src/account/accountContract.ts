import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { createTextSchema, idSchema, timestampSchema } from '../contract/primitives';
import { photoUrlSchema } from '../media/mediaContract';
import { languageSchema } from './language';

export const MAX_BIO_LENGTH = 200;
export const USERNAME_CHANGE_INTERVAL_DAYS = 30;

export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((username) => username.replace(/^@/, ''))
  .regex(/^[a-z0-9_]{3,20}$/);

export const privacySchema = z.object({
  /** The widest audience of any ride; a ride's own visibility can only narrow it. */
  ridesVisibility: z.enum(['private', 'followers', 'public']),
  messagesFrom: z.enum(['followers', 'everyone']),
  approveFollowers: z.boolean(),
});
export type Privacy = z.infer<typeof privacySchema>;

/** The signed-in rider's own record. It is never sent to another rider. */
export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Null until profile setup is complete. */
  username: z.string().nullable(),
  avatarUrl: photoUrlSchema.nullable(),
  bio: z.string(),
  locationText: z.string(),
  language: languageSchema,
  privacy: privacySchema,
  role: z.enum(['rider', 'moderator']),
  status: z.enum(['active', 'warned', 'suspended', 'banned']),
  suspendedUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const profileFieldsSchema = z.object({
  username: usernameSchema,
  bio: createTextSchema(0, MAX_BIO_LENGTH),
  locationText: createTextSchema(0, 60),
  language: languageSchema,
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

const accountChangesSchema = profileFieldsSchema
  .extend({ avatarId: idSchema.nullable(), privacy: privacySchema.partial() })
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export const accountEndpoints = {
  get: {
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in account',
    response: accountSchema,
  },
  update: {
    method: 'patch',
    path: '/me',
    summary: 'Update profile fields and privacy settings',
    body: accountChangesSchema,
    response: accountSchema,
  },
  delete: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account; its tokens then get a 401 with `details.isAccountDeleted`',
  },
} satisfies Record<string, Endpoint>;
