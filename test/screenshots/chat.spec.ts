import { randomUUID } from 'node:crypto';

import { releaseReservation } from '@kelok/server/features/chat/offerService';
import { setListingState } from '@kelok/server/features/market/listingService';

import { createListing } from '../../dev/seed/factories/listings';
import { createSeedPhoto } from '../../dev/seed/factories/photos';
import { createBlock, setPrivacy } from '../../dev/seed/factories/relationships';
import {
  createGroupThread,
  createListingThread,
  createMessage,
} from '../../dev/seed/factories/threads';
import { createUser } from '../../dev/seed/factories/users';
import { test } from './fixtures';

test('threads', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/messages');
  await captureScreen(phone, 'chat-list');

  await phone.tapButton(/^minh_cb500, KTM/);
  await captureScreen(phone, 'chat-listing');
  await phone.tapButton(translate('chat.offer.make'));
  await captureScreen(phone, 'chat-offer-sheet-empty');
  await phone.getField(translate('chat.offer.ownTitle')).fill('90000000');
  await captureScreen(phone, 'chat-offer-sheet');
  await phone.tapButton(translate('common.close'));
  await phone.tapButton(translate('common.back'));

  await phone.tapButton(/^linh_danang, .*Cà phê/);
  await captureScreen(phone, 'chat-direct');
  await phone.tapButton(translate('common.moreActions'));
  await captureScreen(phone, 'chat-menu');
  await phone.tapButton(translate('common.close'));
  await phone.tapButton(/^linh_danang: Nam Ô/);
  await captureScreen(phone, 'chat-message-details');

  await phone.restartApp('/messages/new');
  await captureScreen(phone, 'chat-new');
  await phone.getByRole('searchbox', translate('chat.searchRiders')).fill('zzz');
  await phone.getText(translate('chat.noRidersTitle')).waitFor();
  await captureScreen(phone, 'chat-new-no-match');
});

test('list states', async ({ openPhone, server, captureScreen, captureQueryStates }) => {
  const phone = await openPhone(await createUser(server.context), '/messages');
  await captureScreen(phone, 'chat-list-empty');
  await captureQueryStates(phone, '/messages', 'chat-list');
});

test('sending', async ({ openPhone, server: { context }, captureScreen, translate }) => {
  const peer = await createUser(context);
  const phone = await openPhone(await createUser(context), `/messages/with/${peer.id}`);
  await captureScreen(phone, 'chat-empty');

  await phone.tapButton(translate('chat.addPhoto'));
  await phone.tapButton(translate('media.sources.camera'));
  await phone.getField(translate('chat.message')).fill(translate('chat.emptyThread.direct'));
  await captureScreen(phone, 'chat-draft');
  await phone.setState({ isOnline: false });
  await phone.tapButton(translate('common.send'));
  await captureScreen(phone, 'chat-waiting');
  await setPrivacy(context, peer, { messagesFrom: 'followers' });
  await phone.setState({ isOnline: true });
  await phone.getText(translate('common.notSent')).waitFor();
  await captureScreen(phone, 'chat-refused');
});

test('long offer', async ({ openPhone, server: { context }, captureScreen, translate }) => {
  const seller = await createUser(context);
  const buyer = await createUser(context, { username: `mmmm${seller.username}` });
  const listing = await createListing(context, seller, {
    title: 'Honda Gold Wing Tour DCT 2024, tangan pertama, pajak panjang',
    currency: 'IDR',
    priceMinor: 118_500_000_000,
    photos: [await createSeedPhoto(context, seller, 'bike_red_sport')],
  });
  const threadId = await createListingThread(context, buyer, listing);
  await createMessage(context, buyer, threadId, {
    offer: { amountMinor: 110_000_000_000, currency: 'IDR' },
  });
  const phone = await openPhone(seller, `/messages/${threadId}`);
  await phone.tapButton(translate('common.accept'));
  await captureScreen(phone, 'chat-offer-accepted');

  await releaseReservation(context, seller.id, listing.id);
  await createMessage(context, buyer, threadId, {
    offer: { amountMinor: 99_000_000_000, currency: 'IDR' },
  });
  await setListingState(context, seller, listing.id, 'sold');
  await phone.getText(translate('chat.offer.notes.closed')).waitFor();
  await captureScreen(phone, 'chat-offer-ended');

  await createBlock(context, seller, buyer);
  await phone.restartApp(`/messages/${threadId}`);
  await phone.getButton(translate('riders.unblock')).waitFor();
  await captureScreen(phone, 'chat-blocked');
});

test('group and thread states', async ({
  openPhone,
  server: { context },
  captureScreen,
  captureQueryStates,
}) => {
  const members = [await createUser(context), await createUser(context), await createUser(context)];
  const threadId = await createGroupThread(context, members);
  for (const [index, body] of ['Who is in for Sunday?', 'ไปด้วยครับ เจอกันที่ปั๊ม', 'In.'].entries()) {
    await createMessage(context, members[index], threadId, { body });
  }
  const phone = await openPhone(members[0], `/messages/${threadId}`);
  await captureScreen(phone, 'chat-group');
  const { id: userId, username } = members[1];
  context.realtime.publish(context.db, [members[0].id], {
    type: 'typing',
    threadId,
    userId,
    username,
  });
  await captureScreen(phone, 'chat-typing');
  await captureQueryStates(phone, `/messages/${randomUUID()}`, 'chat-thread');
});
