import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../contract';
import { groupSummarySchema } from '../groups/groupSchemas';
import { currencySchema, listingStateSchema, priceMinorSchema } from '../market';
import { photoUrlSchema } from '../media';
import { riderSummarySchema } from '../riders';

export const MAX_MESSAGE_LENGTH = 2000;
/** The server stops counting here, so that a count has a bounded cost. */
export const MAX_UNREAD_MESSAGE_COUNT = 100;

/** A thread's revision rises by one with each new or changed message, in commit order. */
export const revisionSchema = z.int32().min(0);

const offerTermsSchema = z.object({ amountMinor: priceMinorSchema, currency: currencySchema });
export type OfferTerms = z.infer<typeof offerTermsSchema>;

export const offerAnswerSchema = z.enum(['accepted', 'declined']);
export type OfferAnswer = z.infer<typeof offerAnswerSchema>;

/** `released` ends a reservation; `closed` ends an offer that a change to the listing made void. */
const offerStateSchema = z.enum(['pending', ...offerAnswerSchema.options, 'released', 'closed']);
export type OfferState = z.infer<typeof offerStateSchema>;

const offerSchema = offerTermsSchema.extend({ state: offerStateSchema });
export type Offer = z.infer<typeof offerSchema>;

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  /** The revision that added the message, which gives its position in the thread. */
  sequence: revisionSchema,
  /** The revision that last changed it. */
  revision: revisionSchema,
  senderId: idSchema,
  sender: riderSummarySchema,
  body: z.string(),
  photoUrl: photoUrlSchema.nullable(),
  offer: offerSchema.nullable(),
  /** True only for the sender, because nobody else receives a hidden message. */
  hidden: z.boolean(),
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** An event has no `readBy`, because `read` events report it for all earlier messages at once. */
export const listedMessageSchema = messageSchema.extend({ readBy: z.array(idSchema) });
export type ListedMessage = z.infer<typeof listedMessageSchema>;

export const newMessageSchema = z
  .object({
    id: idSchema,
    body: createTextSchema(0, MAX_MESSAGE_LENGTH).default(''),
    photoId: idSchema.optional(),
    offer: offerTermsSchema.optional(),
  })
  .refine(({ body, photoId, offer }) => Boolean(body || photoId) !== Boolean(offer), {
    path: ['body'],
    error: 'a message has either an offer, or a body, a photoId or both',
  });
export type NewMessage = z.output<typeof newMessageSchema>;

/** The rider has read every message up to and including `sequence`. */
export const readReceiptSchema = z.object({ userId: idSchema, sequence: revisionSchema });
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

const threadListingSchema = z.object({
  id: idSchema,
  sellerId: idSchema,
  title: z.string(),
  priceMinor: priceMinorSchema,
  currency: currencySchema,
  state: listingStateSchema,
  photoUrl: photoUrlSchema.nullable(),
});
export type ThreadListing = z.infer<typeof threadListingSchema>;

export const threadSchema = z.object({
  id: idSchema,
  kind: z.enum(['direct', 'group', 'listing']),
  listingId: idSchema.nullable(),
  /** Null in a group thread, whose members are those of the group's paged list. */
  memberIds: z.array(idSchema).nullable(),
  /** The other member; null in a group thread. */
  peer: riderSummarySchema.nullable(),
  /** Also null in a listing thread whose listing the viewer can no longer see. */
  listing: threadListingSchema.nullable(),
  group: groupSummarySchema.nullable(),
  lastMessage: messageSchema.nullable(),
  /** Null until the first message. Such a thread is not listed. */
  lastMessageAt: timestampSchema.nullable(),
  unreadCount: z.int(),
  isMuted: z.boolean(),
});
export type Thread = z.infer<typeof threadSchema>;

/** `unavailable` does not say that the peer has blocked the viewer. */
const sendRestrictionSchema = z.enum(['blocked_by_viewer', 'unavailable', 'followers_only']);
export type SendRestriction = z.infer<typeof sendRestrictionSchema>;

export const threadSyncSchema = z.object({
  thread: threadSchema,
  revision: revisionSchema,
  sendRestriction: sendRestrictionSchema.nullable(),
  /** The viewer's own, and those of the members who have read furthest. */
  readReceipts: z.array(readReceiptSchema),
  /** `changes` extend the client's copy; `latest` is the newest page, and replaces it. */
  scope: z.enum(['changes', 'latest']),
  /** Newest first. */
  messages: z.array(listedMessageSchema),
  removedMessageIds: z.array(idSchema),
  /** With `latest`, the cursor of the older messages. */
  nextCursor: z.string().nullable(),
});
export type ThreadSync = z.infer<typeof threadSyncSchema>;
