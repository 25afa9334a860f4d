import { chatEndpoints, offerEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { defineEventHandler } from '../../realtime/defineEventHandler';
import { setThreadMuted } from './memberQueries';
import { sendMessage } from './messageService';
import { answerOffer, releaseReservation } from './offerService';
import { openListingThread, openPairThread } from './openThread';
import { countUnreadThreads, fetchThreadPage } from './threadQueries';
import { listMessages, markThreadRead, publishTyping, syncThread } from './threadService';

export const chatRoutes = [
  defineRoute(chatEndpoints.listThreads, 'signedIn', (context, { viewer, query }) =>
    fetchThreadPage(context, viewer.id, query),
  ),
  defineRoute(chatEndpoints.countUnreadThreads, 'signedIn', ({ db }, { viewer }) =>
    countUnreadThreads(db, viewer.id),
  ),
  defineRoute(chatEndpoints.openDirectThread, 'signedIn', (context, { viewer, params }) =>
    openPairThread(context, viewer, params.userId),
  ),
  defineRoute(chatEndpoints.openListingThread, 'signedIn', (context, { viewer, params }) =>
    openListingThread(context, viewer, params.listingId),
  ),
  defineRoute(chatEndpoints.syncThread, 'signedIn', (context, { viewer, params, query }) =>
    syncThread(context, { ...params, userId: viewer.id }, query.afterRevision),
  ),
  defineRoute(chatEndpoints.listMessages, 'signedIn', (context, { viewer, params, query }) =>
    listMessages(context, { ...params, userId: viewer.id }, query),
  ),
  defineRoute(chatEndpoints.sendMessage, 'contributor', (context, { viewer, params, body }) =>
    sendMessage(context, { ...params, userId: viewer.id }, body),
  ),
  defineRoute(chatEndpoints.markRead, 'signedIn', (context, { viewer, params, body }) =>
    markThreadRead(context, { ...params, userId: viewer.id }, body.sequence),
  ),
  defineRoute(chatEndpoints.setMuted, 'signedIn', ({ db }, { viewer, params, body }) =>
    setThreadMuted(db, { ...params, userId: viewer.id }, body.isMuted),
  ),
  defineRoute(offerEndpoints.answer, 'contributor', (context, { viewer, params, body }) =>
    answerOffer(context, viewer.id, params.messageId, body.state),
  ),
  defineRoute(offerEndpoints.releaseReservation, 'contributor', (context, { viewer, params }) =>
    releaseReservation(context, viewer.id, params.listingId),
  ),
];

export const chatEventHandlers = [
  defineEventHandler('typing', 'contributor', (context, viewer, { threadId }) =>
    publishTyping(context, viewer, threadId),
  ),
];
