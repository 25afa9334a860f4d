import { offerEndpoints } from '@kelok/core';

import { createListing } from '../../../../../dev/seed/factories/listings';
import { createListingThread, createMessage } from '../../../../../dev/seed/factories/threads';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startChatServer } from './startChatServer';

export const offer = { amountMinor: 2_500_000_000, currency: 'VND' };

/** A chat server with the offer calls that the suites share. A bid is a buyer with one offer. */
export async function startOfferServer() {
  const server = await startChatServer();
  const { callApi, context, syncThread } = server;

  async function createBid(listing) {
    const buyer = await createUser(context);
    const threadId = await createListingThread(context, buyer, listing);
    return { buyer, threadId, message: await createMessage(context, buyer, threadId, { offer }) };
  }

  return {
    ...server,
    createBid,
    async createListingWithBid() {
      const seller = await createUser(context);
      const listing = await createListing(context, seller);
      return { seller, listing, ...(await createBid(listing)) };
    },
    answerOffer: (user, { id: messageId }, state) =>
      callApi(user, offerEndpoints.answer, { params: { messageId }, body: { state } }),
    async getStates({ buyer, threadId }) {
      const { thread, messages } = await syncThread(buyer, threadId);
      return { offer: messages[0].offer.state, listing: thread.listing?.state };
    },
  };
}
