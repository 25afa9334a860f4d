import { createListing } from '../../dev/seed/factories/listings';
import { createMotorcycle } from '../../dev/seed/factories/motorcycles';
import { createUser } from '../../dev/seed/factories/users';
import { expect, test } from './support/fixtures';

test('acceptance 10: an accepted offer shows as accepted and reserves the listing', async ({
  server,
  openPhone,
}) => {
  const seller = await createUser(server.context);
  const buyer = await createUser(server.context);
  const listing = await createListing(server.context, seller);
  const sellerPhone = await openPhone(seller, '/messages');
  const buyerPhone = await openPhone(buyer, `/market/${listing.id}`);
  await buyerPhone.tapButton('Make offer');
  await buyerPhone.getField('Your offer').fill('30.000.000');
  await buyerPhone.tapButton('Send offer');
  await sellerPhone.tapButton(new RegExp(buyer.username));

  await sellerPhone.tapButton('Accept');

  await expect(sellerPhone.getText(/^Accepted$/)).toBeVisible();
  await expect(buyerPhone.getText(/^Accepted$/)).toBeVisible();
  await buyerPhone.tapButton('Back');
  await buyerPhone.getText(/^Member since/).waitFor();
  await expect(buyerPhone.getText(/^Reserved$/)).toBeVisible();
});

test('reopens a listing when its seller releases the reservation', async ({
  server,
  openPhone,
}) => {
  const seller = await createUser(server.context);
  const { id } = await createListing(server.context, seller, { state: 'reserved' });
  const phone = await openPhone(seller, `/market/${id}`);
  await phone.tapButton('Release reservation');

  await phone.tapDialogButton('Release reservation');

  await expect
    .poll(async () => server.context.db('listings').where({ id }).pluck('state'))
    .toEqual(['active']);
  await expect(phone.getText(/^Reserved$/)).toBeHidden();
});

test('turns a draft that was published offline into a listing once the signal returns', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(
    await createUser(server.context, { locationText: 'Da Nang' }),
    '/market',
  );
  await phone.setState({ isOnline: false });
  await phone.tapButton('Sell');
  await phone.tapButton('Gallery');
  await phone.getButton('Remove photo 1').waitFor();
  await phone.getField('Title').fill('Gold Wing Tour');
  await phone.getField('Price').pressSequentially('2500000000');
  await phone.tapButton('Publish');
  await phone.getText('Waiting to send').waitFor();
  await phone.tapButton('Back');

  await phone.setState({ isOnline: true });

  await expect(phone.getButton('Gold Wing Tour, 2,500,000,000 ₫, Used · 1 km')).toBeVisible();
  await phone.tapButton('Sell');
  await expect(phone.getField('Title')).toHaveValue('');
});

test('searches around a chosen town when location is denied', async ({ server, openPhone }) => {
  const seller = await createUser(server.context);
  const position = { lat: 11.94, lng: 108.44 };
  await createListing(server.context, seller, { ...position, title: 'Mũ bảo hiểm' });
  await createListing(server.context, seller, { ...position, title: 'Áo giáp' });
  const phone = await openPhone(await createUser(server.context));
  await phone.setState({ locationAccess: 'denied' });
  await phone.restartApp('/market');
  await phone.tapButton('Choose a place');
  await phone.getByRole('searchbox', 'Search towns').fill('dalat');
  await phone.tapButton('Da Lat, Vietnam');

  await phone.getByRole('searchbox', 'Bikes, gear, parts').fill('bao hiem');

  await expect(phone.getButton(/₫/)).toHaveText([/Mũ bảo hiểm/]);
});

test('filters by a maximum price in the local currency', async ({ server, openPhone }) => {
  const seller = await createUser(server.context);
  await createListing(server.context, seller, { title: 'Mirror', priceMinor: 90_000 });
  await createListing(server.context, seller, { title: 'Exhaust', priceMinor: 4_000_000 });
  const phone = await openPhone(await createUser(server.context), '/market');
  await phone.tapButton('Filters');
  await phone.getField('Maximum price').fill('100.000');

  await phone.tapButton('Apply');

  await expect(phone.getButton(/₫/)).toHaveText([/Mirror/]);
});

test('keeps a saved draft when the form is opened with prefilled values', async ({
  server,
  openPhone,
}) => {
  const seller = await createUser(server.context);
  const motorcycle = await createMotorcycle(server.context, seller);
  const phone = await openPhone(seller, '/market/new');
  await phone.getField('Title').fill('Old boots');
  await phone.tapButton('Back');
  await phone.getByRole('tab', 'Market').waitFor();
  await phone.restartApp(`/garage/${motorcycle.id}/sell`);

  await phone.tapButton('Continue the draft');

  await expect(phone.getField('Title')).toHaveValue('Old boots');
});

test('lists a saved listing under Saved', async ({ server, openPhone }) => {
  const listing = await createListing(server.context, await createUser(server.context), {
    title: 'Tank bag',
  });
  const phone = await openPhone(await createUser(server.context), `/market/${listing.id}`);

  await phone.tapButton('Save listing');

  await phone.tapButton('Back');
  await phone.openTab('Market');
  await phone.tapButton('My items');
  await phone.getByRole('radio', 'Saved').click();
  await expect(phone.getButton(/₫/)).toHaveText([/Tank bag/]);
});

test('shows an edit in My listings after a restart', async ({ server, openPhone }) => {
  const seller = await createUser(server.context);
  const listing = await createListing(server.context, seller, { title: 'Top box' });
  const phone = await openPhone(seller, `/market/${listing.id}`);
  await phone.tapButton('Edit listing');
  await phone.getField('Price').fill('1200000');
  await phone.tapButton('Save');
  await phone.getButton('Mark as sold').waitFor();

  await phone.restartApp('/market/mine');

  await expect(phone.getButton('Top box, 1,200,000 ₫, Used · Da Nang')).toBeVisible();
});

test('shows a suspended rider their status in place of the listing form', async ({
  server,
  openPhone,
}) => {
  const suspension = { status: 'suspended', suspendedUntil: new Date('2099-03-12T05:00:00Z') };
  const phone = await openPhone(await createUser(server.context, suspension), '/market');

  await phone.tapButton('Sell');

  await expect(phone.getByRole('heading', 'Account suspended')).toBeVisible();
});
