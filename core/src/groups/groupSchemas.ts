import { z } from 'zod';

import { createTextSchema, idSchema } from '../contract/primitives';

export const MAX_GROUP_NAME_LENGTH = 50;
export const MAX_GROUP_DESCRIPTION_LENGTH = 500;
export const MAX_GROUP_LOCATION_LENGTH = 60;

export const GROUP_VISIBILITIES = ['public', 'private'] as const;

export const groupRoleSchema = z.enum(['admin', 'member']);
export type GroupRole = z.infer<typeof groupRoleSchema>;

export const membershipStateSchema = z.enum(['invited', 'requested', 'active', 'removed']);
export type MembershipState = z.infer<typeof membershipStateSchema>;

export const groupFieldsSchema = z.object({
  name: createTextSchema(1, MAX_GROUP_NAME_LENGTH),
  description: createTextSchema(0, MAX_GROUP_DESCRIPTION_LENGTH),
  locationText: createTextSchema(0, MAX_GROUP_LOCATION_LENGTH),
  visibility: z.enum(GROUP_VISIBILITIES),
});
export type GroupFields = z.infer<typeof groupFieldsSchema>;

export const newGroupSchema = groupFieldsSchema.extend({
  id: idSchema,
  coverId: idSchema.nullable(),
});
export type NewGroup = z.infer<typeof newGroupSchema>;
