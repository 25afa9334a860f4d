import { z } from 'zod';

import { idSchema } from '../contract';
import { messageSchema, readReceiptSchema, revisionSchema } from './chatSchemas';

/** A typing indicator ends this long after the last `typing` event. */
export const TYPING_TIMEOUT_MS = 5000;

const threadEventSchema = z.object({ threadId: idSchema });
const typingSchema = threadEventSchema.extend({ type: z.literal('typing') });
const messageEventSchema = threadEventSchema.extend({ message: messageSchema });

const conversationEventSchemas = [
  messageEventSchema.extend({ type: z.literal('message') }),
  messageEventSchema.extend({ type: z.literal('offer') }),
  messageEventSchema.extend({ type: z.literal('offer_state') }),
  threadEventSchema.extend({
    type: z.literal('message_removed'),
    messageId: idSchema,
    revision: revisionSchema,
  }),
  threadEventSchema.extend({ type: z.literal('read'), ...readReceiptSchema.shape }),
] as const;
export type ConversationEvent = z.infer<(typeof conversationEventSchemas)[number]>;

export const chatClientEventSchemas = [typingSchema] as const;

export const chatServerEventSchemas = [
  ...conversationEventSchemas,
  typingSchema.extend({ userId: idSchema, username: z.string() }),
  // Something other than its messages changed, such as the state of its listing.
  threadEventSchema.extend({ type: z.literal('thread_changed') }),
] as const;
