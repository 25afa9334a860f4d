import { z } from 'zod';

import { createPageSchema, idSchema, pageQuerySchema, type Endpoint } from '../contract';
import { createUrlNumberSchema } from '../contract/primitives';
import { listingParamsSchema } from '../market';
import { riderParamsSchema } from '../riders';
import {
  listedMessageSchema,
  MAX_UNREAD_MESSAGE_COUNT,
  messageSchema,
  newMessageSchema,
  offerAnswerSchema,
  revisionSchema,
  threadSchema,
  threadSyncSchema,
} from './chatSchemas';

const threadParamsSchema = z.object({ threadId: idSchema });

export const chatEndpoints = {
  listThreads: {
    method: 'get',
    path: '/threads',
    summary: 'List threads, the one with the newest message first',
    query: pageQuerySchema,
    response: createPageSchema(threadSchema),
  },
  countUnreadThreads: {
    method: 'get',
    path: '/me/unread-threads',
    summary: `Count unmuted threads with unread messages, up to ${MAX_UNREAD_MESSAGE_COUNT}`,
    response: z.object({ threadCount: z.int() }),
  },
  openDirectThread: {
    method: 'put',
    path: '/riders/:userId/thread',
    summary: 'Find or create the direct thread with a rider',
    params: riderParamsSchema,
    response: threadParamsSchema,
  },
  openListingThread: {
    method: 'put',
    path: '/listings/:listingId/thread',
    summary: 'Find or create the thread with the seller of a listing',
    params: listingParamsSchema,
    response: threadParamsSchema,
  },
  syncThread: {
    method: 'get',
    path: '/threads/:threadId',
    summary: 'Get a thread with the changes after a revision, or else with its newest messages',
    params: threadParamsSchema,
    query: z.object({ afterRevision: createUrlNumberSchema(revisionSchema).optional() }),
    response: threadSyncSchema,
  },
  listMessages: {
    method: 'get',
    path: '/threads/:threadId/messages',
    summary: 'List messages, newest first',
    params: threadParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(listedMessageSchema),
  },
  sendMessage: {
    method: 'post',
    path: '/threads/:threadId/messages',
    summary: 'Send a text, a photo or, in a listing thread, an offer',
    params: threadParamsSchema,
    body: newMessageSchema,
    response: messageSchema,
  },
  markRead: {
    method: 'put',
    path: '/threads/:threadId/read',
    summary: 'Mark the messages up to a sequence as read',
    params: threadParamsSchema,
    body: z.object({ sequence: revisionSchema }),
  },
  setMuted: {
    method: 'put',
    path: '/threads/:threadId/mute',
    summary: 'Stop or resume the pushes of a thread',
    params: threadParamsSchema,
    body: z.object({ isMuted: z.boolean() }),
  },
} satisfies Record<string, Endpoint>;

export const offerEndpoints = {
  answer: {
    method: 'put',
    path: '/messages/:messageId/offer',
    summary: 'Answer an offer; accepting reserves the listing and declines rival offers',
    params: z.object({ messageId: idSchema }),
    body: z.object({ state: offerAnswerSchema }),
    response: messageSchema,
  },
  releaseReservation: {
    method: 'delete',
    path: '/listings/:listingId/reservation',
    summary: 'Make a reserved listing active again, and release its accepted offer',
    params: listingParamsSchema,
  },
} satisfies Record<string, Endpoint>;
