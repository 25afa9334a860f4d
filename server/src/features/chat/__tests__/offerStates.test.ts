import { listingEndpoints, notificationEndpoints, offerEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import { LISTING_FIELDS } from '../../../../../dev/seed/factories/listings';
import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createMessage } from '../../../../../dev/seed/factories/threads';
import { offer, startOfferServer } from './startOfferServer';

const { callApi, context, createListingWithBid, answerOffer, getStates } = await startOfferServer();

async function createAcceptedBid() {
  const bid = await createListingWithBid();
  await answerOffer(bid.seller, bid.message, 'accepted');
  return bid;
}

function releaseReservation(user, { id: listingId }) {
  return callApi(user, offerEndpoints.releaseReservation, { params: { listingId } });
}

function setListingState({ seller, listing }, state) {
  const params = { listingId: listing.id };
  return callApi(seller, listingEndpoints.setState, { params, body: { state } });
}

async function listNotificationTypes(user) {
  const { body } = await callApi(user, notificationEndpoints.list);
  return body.items.map(({ type }) => type).sort();
}

test.each(['sold', 'removed'])('closes a pending offer when the listing is %s', async (state) => {
  const bid = await createListingWithBid();

  await setListingState(bid, state);

  expect((await getStates(bid)).offer).toBe('closed');
});

test.each([
  ['VND', 'pending'],
  ['THB', 'closed'],
])('an edit with a price in %s leaves an offer in VND %s', async (currency, expectedState) => {
  const bid = await createListingWithBid();
  const photo = await createPhoto(context, bid.seller);

  await callApi(bid.seller, listingEndpoints.update, {
    params: { listingId: bid.listing.id },
    body: { ...LISTING_FIELDS, currency, photoIds: [photo.id] },
  });

  expect((await getStates(bid)).offer).toBe(expectedState);
});

test.each([
  [['sold'], 'accepted'],
  [['sold', 'removed'], 'accepted'],
  [['sold', 'active'], 'closed'],
  [['removed'], 'released'],
])('setting a reserved listing to %j leaves its offer %s', async (states, expectedState) => {
  const bid = await createAcceptedBid();

  for (const state of states) await setListingState(bid, state);

  expect((await getStates(bid)).offer).toBe(expectedState);
});

test('reports no decline to a buyer when one of their two offers is accepted', async () => {
  const { seller, buyer, threadId, message } = await createListingWithBid();
  await createMessage(context, buyer, threadId, { offer });

  await answerOffer(seller, message, 'accepted');

  expect(await listNotificationTypes(buyer)).toEqual(['offer_accepted']);
});

test('makes the listing active and the offer released on a release', async () => {
  const bid = await createAcceptedBid();

  await releaseReservation(bid.seller, bid.listing);

  expect(await getStates(bid)).toEqual({ offer: 'released', listing: 'active' });
});

test("notifies the buyer of a release when the accepted offer was the seller's", async () => {
  const { seller, buyer, listing, threadId } = await createListingWithBid();
  await answerOffer(buyer, await createMessage(context, seller, threadId, { offer }), 'accepted');

  await releaseReservation(seller, listing);

  expect(await listNotificationTypes(buyer)).toEqual(['offer', 'offer_released']);
});

test('returns 404 when the buyer releases a reservation', async () => {
  const { buyer, listing } = await createAcceptedBid();

  expect((await releaseReservation(buyer, listing)).status).toBe(404);
});

test('leaves a sold listing sold on a release', async () => {
  const bid = await createAcceptedBid();
  await setListingState(bid, 'sold');

  await releaseReservation(bid.seller, bid.listing);

  expect(await getStates(bid)).toEqual({ offer: 'accepted', listing: 'sold' });
});
