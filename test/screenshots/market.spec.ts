import { randomUUID } from 'node:crypto';

import { createListing } from '../../dev/seed/factories/listings';
import { createMotorcycle } from '../../dev/seed/factories/motorcycles';
import { createSeedPhoto } from '../../dev/seed/factories/photos';
import { createUser } from '../../dev/seed/factories/users';
import { test } from './fixtures';

test('browse and detail', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/market');
  await phone.getButton(/^KTM RC 390/).waitFor();
  await captureScreen(phone, 'market');
  await phone.tapButton(/^KTM RC 390/);
  await captureScreen(phone, 'market-listing');
  await phone.getText(translate('market.approximateArea')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'market-listing-end');
  await phone.tapButton(translate('common.back'));

  await phone.tapButton(new RegExp(`^${translate('market.sortBy')}`));
  await captureScreen(phone, 'market-sort');
  await phone.tapButton(translate('common.close'));
  await phone.tapButton(translate('filters.title'));
  await phone.getField(translate('market.minPrice')).click();
  await phone.getField(translate('market.minPrice')).fill('185000000');
  await captureScreen(phone, 'market-filters');
  await phone.tapButton(translate('filters.apply'));
  await captureScreen(phone, 'market-no-match');
});

test('own and saved listings', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/market/mine', 'linh_danang');
  await captureScreen(phone, 'market-mine');
  await phone.tapButton(/^Vespa Sprint/);
  await captureScreen(phone, 'market-own-reserved');
  await phone.tapButton(translate('market.edit'));
  await captureScreen(phone, 'market-edit');
  await phone.restartApp('/market/mine');
  await phone.getByRole('radio', translate('market.saved.title')).click();
  await captureScreen(phone, 'market-saved-empty');
});

test('new listing', async ({ server, openPhone, captureScreen, translate }) => {
  const seller = await createUser(server.context);
  const motorcycle = await createMotorcycle(server.context, seller);
  const phone = await openPhone(seller, '/market/new');
  await captureScreen(phone, 'market-new');
  await phone.getField(translate('market.form.title')).fill('Touring boots, size 42');
  await phone.tapButton(translate('market.form.publish'));
  await phone.getText(translate('market.draft.autosave')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'market-new-invalid');
  await phone.restartApp(`/garage/${motorcycle.id}/sell`);
  await captureScreen(phone, 'market-draft-conflict');
  await phone.tapButton(translate('market.draft.resume'));
  await captureScreen(phone, 'market-draft');
  await phone.restartApp('/market/mine');
  await captureScreen(phone, 'market-mine-empty');
});

test('place picker', async ({ server, openPhone, captureScreen, translate }) => {
  const phone = await openPhone(await createUser(server.context));
  await phone.setState({ locationAccess: 'denied' });
  await phone.restartApp('/market');
  await captureScreen(phone, 'market-no-place');
  await phone.tapButton(translate('places.choose'));
  await phone.tapButton(translate('places.useMyLocation'));
  await captureScreen(phone, 'market-place-denied');
  await phone.tapButton(translate('places.dropPin'));
  await captureScreen(phone, 'market-place-pin');
});

test('longest values, under review', async ({ server, openPhone, captureScreen }) => {
  const seller = await createUser(server.context);
  await createListing(server.context, seller, {
    title: 'Harley-Davidson CVO Road Glide Limited 2023, full paper, kilometer rendah sekali',
    currency: 'IDR',
    priceMinor: 250_000_000_000,
    photos: [await createSeedPhoto(server.context, seller, 'bike_red_sport')],
    hidden: true,
  });
  const phone = await openPhone(seller, '/market/mine');
  await captureScreen(phone, 'market-long-card');
  await phone.tapButton(/^Harley/);
  await captureScreen(phone, 'market-long');
});

test('marking as sold', async ({ server: { context }, openPhone, captureScreen, translate }) => {
  const seller = await createUser(context);
  const listing = await createListing(context, seller, {
    photos: [await createSeedPhoto(context, seller, 'bike_red_sport')],
  });
  const phone = await openPhone(seller, `/market/${listing.id}`);
  await phone.tapButton(translate('market.close.sold.action'));
  await captureScreen(phone, 'market-sold-confirmation');
  await phone.tapDialogButton(translate('market.close.sold.action'));
  await captureScreen(phone, 'market-sold');
});

test('market states', async ({ server, openPhone, captureScreen, captureQueryStates }) => {
  const phone = await openPhone(await createUser(server.context), `/market/${randomUUID()}`);
  await captureScreen(phone, 'market-unavailable');
  await captureQueryStates(phone, `/market/${randomUUID()}`, 'market-listing');
  await captureQueryStates(phone, '/market', 'market');
});
