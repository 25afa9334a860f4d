import { z } from 'zod';

import { chatClientEventSchemas, chatServerEventSchemas } from '../chat/chatEvents';
import { errorResponseSchema, idSchema } from '../contract';
import { createTokenSchema } from '../contract/primitives';
import {
  groupRideClientEventSchemas,
  groupRideServerEventSchemas,
} from '../events/groupRideEvents';

/** Each frame is one event as JSON text. The first frame of a client is `authenticate`. */
export const clientEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: createTokenSchema(200) }),
  z.object({ type: z.literal('ping') }),
  ...chatClientEventSchemas,
  ...groupRideClientEventSchemas,
]);

export const serverEventSchema = z.discriminatedUnion('type', [
  // Events published before `ready` are not replayed, so the client fetches what it missed.
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  // The rider's list of notifications changed.
  z.object({ type: z.literal('notification') }),
  // A block that involves the rider began or ended. It does not say whose.
  z.object({ type: z.literal('visibility_changed') }),
  // A moderator applied or lifted a sanction.
  z.object({ type: z.literal('account_status') }),
  // The rider's own membership changed, or the group was deleted.
  z.object({ type: z.literal('group_changed'), groupId: idSchema }),
  // For admins: another rider's membership changed.
  z.object({ type: z.literal('group_members_changed'), groupId: idSchema }),
  errorResponseSchema.extend({ type: z.literal('error') }),
  ...chatServerEventSchemas,
  ...groupRideServerEventSchemas,
]);

type AnyClientEvent = z.output<typeof clientEventSchema>;
type AnyServerEvent = z.output<typeof serverEventSchema>;

export type ClientEventType = AnyClientEvent['type'];
export type ServerEventType = AnyServerEvent['type'];

export type ClientEvent<Type extends ClientEventType = ClientEventType> = Extract<
  AnyClientEvent,
  { type: Type }
>;
export type ServerEvent<Type extends ServerEventType = ServerEventType> = Extract<
  AnyServerEvent,
  { type: Type }
>;
