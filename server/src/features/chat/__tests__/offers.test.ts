import { chatEndpoints, notificationEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import { createListing } from '../../../../../dev/seed/factories/listings';
import { createMessage } from '../../../../../dev/seed/factories/threads';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { offer, startOfferServer } from './startOfferServer';

const server = await startOfferServer();
const { openSocket, callApi, context, createPair, sendMessage, syncThread } = server;
const { createBid, createListingWithBid, answerOffer, getStates } = server;

function updateListing({ id }, changes) {
  return context.db('listings').where({ id }).update(changes);
}

test("delivers an offer to the seller's socket", async () => {
  const [buyer, seller] = await createUsers(context, 2);
  const params = { listingId: (await createListing(context, seller)).id };
  const socket = await openSocket(seller);
  const { body: thread } = await callApi(buyer, chatEndpoints.openListingThread, { params });

  await sendMessage(buyer, thread.threadId, { offer });

  expect(await socket.waitForEvents('offer')).toMatchObject([
    { message: { offer: { ...offer, state: 'pending' } } },
  ]);
});

test('returns 404 for an offer in a direct thread', async () => {
  const { sender, threadId } = await createPair();

  expect((await sendMessage(sender, threadId, { offer })).status).toBe(404);
});

test.each([
  ['accepted', 'reserved'],
  ['declined', 'active'],
])('an offer that is %s leaves the listing %s', async (answer, expectedListingState) => {
  const bid = await createListingWithBid();

  await answerOffer(bid.seller, bid.message, answer);

  expect(await getStates(bid)).toEqual({ offer: answer, listing: expectedListingState });
});

test('tells the buyer of an answer by socket and by notification', async () => {
  const { seller, buyer, message } = await createListingWithBid();
  const socket = await openSocket(buyer);

  const { body: answered } = await answerOffer(seller, message, 'accepted');

  expect(await socket.waitForEvents('offer_state')).toMatchObject([{ message: answered }]);
  expect((await callApi(buyer, notificationEndpoints.list)).body.items).toMatchObject([
    { type: 'offer_accepted' },
  ]);
});

test("lets the buyer accept the seller's counter-offer", async () => {
  const bid = await createListingWithBid();
  const counterOffer = await createMessage(context, bid.seller, bid.threadId, { offer });

  await answerOffer(bid.buyer, counterOffer, 'accepted');

  expect(await getStates(bid)).toEqual({ offer: 'accepted', listing: 'reserved' });
});

test('lets only the recipient answer', async () => {
  const { buyer, message } = await createListingWithBid();

  expect((await answerOffer(buyer, message, 'accepted')).status).toBe(403);
  expect((await answerOffer(await createUser(context), message, 'accepted')).status).toBe(404);
});

test('returns 409 when the offer state is not pending', async () => {
  const { seller, message } = await createListingWithBid();
  await answerOffer(seller, message, 'declined');

  expect(await answerOffer(seller, message, 'accepted')).toMatchObject({
    status: 409,
    body: { code: 'offer_not_pending' },
  });
});

test('returns the stored result for a repeated answer', async () => {
  const { seller, message } = await createListingWithBid();
  const firstReply = await answerOffer(seller, message, 'accepted');

  expect(await answerOffer(seller, message, 'accepted')).toEqual(firstReply);
});

test.each([
  [{ state: 'reserved' }, 'listing_not_active'],
  [{ state: 'sold' }, 'listing_not_active'],
  [{ state: 'removed' }, 'listing_not_active'],
  [{ hidden: true }, 'listing_not_active'],
  [{ currency: 'THB' }, 'listing_currency_changed'],
])('refuses to make or accept an offer on a listing with %o', async (changes, expectedCode) => {
  const { seller, buyer, listing, threadId, message } = await createListingWithBid();

  await updateListing(listing, changes);

  expect((await sendMessage(buyer, threadId, { offer })).body.code).toBe(expectedCode);
  expect((await answerOffer(seller, message, 'accepted')).body.code).toBe(expectedCode);
});

test('accepts one of two offers that are accepted at once, and declines the rivals', async () => {
  const first = await createListingWithBid();
  const bids = [first, await createBid(first.listing), await createBid(first.listing)];

  const replies = await Promise.all(
    bids.slice(0, 2).map(({ message }) => answerOffer(first.seller, message, 'accepted')),
  );

  const states = await Promise.all(bids.map(getStates));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(states.map((state) => state.offer).sort()).toEqual(['accepted', 'declined', 'declined']);
});

test('keeps the thread of a removed listing, without the listing', async () => {
  const { buyer, listing, threadId } = await createListingWithBid();

  await updateListing(listing, { state: 'removed' });

  expect((await syncThread(buyer, threadId)).thread).toMatchObject({
    kind: 'listing',
    listing: null,
  });
});
