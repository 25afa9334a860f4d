import { z } from 'zod';

import { createTextSchema, idSchema } from '../contract/primitives';
import { photoUrlSchema } from '../media/mediaContract';
import { riderSummarySchema } from '../riders/riderContract';

const MAX_GROUP_NAME_LENGTH = 50;
const MAX_GROUP_DESCRIPTION_LENGTH = 500;
const MAX_GROUP_LOCATION_LENGTH = 60;
/** Of one rider. It bounds the cost of their feed. */
export const MAX_GROUP_COUNT = 100;

export const GROUP_VISIBILITIES = ['public', 'private'] as const;
const groupVisibilitySchema = z.enum(GROUP_VISIBILITIES);

export const groupRoleSchema = z.enum(['admin', 'member']);

const membershipSchema = z.object({
  role: groupRoleSchema,
  state: z.enum(['invited', 'requested', 'active', 'removed']),
});
export type GroupMembership = z.infer<typeof membershipSchema>;
export type GroupRole = GroupMembership['role'];
export type MembershipState = GroupMembership['state'];
export const membershipStateSchema = membershipSchema.shape.state;

export const groupParamsSchema = z.object({ groupId: idSchema });

export const groupFieldsSchema = z.object({
  name: createTextSchema(1, MAX_GROUP_NAME_LENGTH),
  description: createTextSchema(0, MAX_GROUP_DESCRIPTION_LENGTH),
  locationText: createTextSchema(0, MAX_GROUP_LOCATION_LENGTH),
  visibility: groupVisibilitySchema,
});
export type GroupFields = z.infer<typeof groupFieldsSchema>;

export const groupUpdateSchema = groupFieldsSchema.extend({ coverId: idSchema.nullable() });
export type GroupUpdate = z.infer<typeof groupUpdateSchema>;

export const newGroupSchema = groupUpdateSchema.extend({ id: idSchema });
export type NewGroup = z.infer<typeof newGroupSchema>;

/** How a post names its group. */
export const groupReferenceSchema = z.object({
  id: idSchema,
  name: z.string(),
  visibility: groupVisibilitySchema,
});
export type GroupReference = z.infer<typeof groupReferenceSchema>;

/** Every rider may see these fields, also those of a private group. */
export const groupSummarySchema = groupReferenceSchema.extend({
  locationText: z.string(),
  coverUrl: photoUrlSchema.nullable(),
  memberCount: z.int(),
});
export type GroupSummary = z.infer<typeof groupSummarySchema>;

export const listedGroupSchema = groupSummarySchema.extend({
  description: z.string(),
  /** The viewer's. */
  membership: membershipSchema.nullable(),
});
export type ListedGroup = z.infer<typeof listedGroupSchema>;

export const groupSchema = listedGroupSchema.extend({
  /** Null unless the viewer is an active member. */
  threadId: idSchema.nullable(),
  /** For admins, and in a public group for all members. */
  invite: z.object({ code: z.string(), url: z.url() }).nullable(),
  /** 0 unless the viewer is an admin. */
  requestCount: z.int(),
  isLastAdmin: z.boolean(),
  /** After reports: the group is unlisted, and only its members get the description and cover. */
  hidden: z.boolean(),
});
export type Group = z.infer<typeof groupSchema>;

export const groupRiderSchema = riderSummarySchema.extend({
  locationText: z.string(),
  membership: membershipSchema.nullable(),
});
export type GroupRider = z.infer<typeof groupRiderSchema>;
