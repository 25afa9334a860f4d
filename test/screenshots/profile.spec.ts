import { createRide } from '@kelok/server/features/rides/rideService';

import { createMotorcycle } from '../../dev/seed/factories/motorcycles';
import { createBlock, createFollow } from '../../dev/seed/factories/relationships';
import { createRideUpload } from '../../dev/seed/factories/rides';
import { createUser } from '../../dev/seed/factories/users';
import { test } from './fixtures';

async function getProfilePath({ context }, username) {
  const { id } = await context.db('users').where({ username }).first('id');
  return `/rider/${id}`;
}

test('own profile', async ({ openSeededPhone, server, captureScreen, translate }) => {
  const path = await getProfilePath(server, 'an_tren_deo');
  const phone = await openSeededPhone(path);
  // The third photo, after the avatar and the motorcycle, is that of a post.
  await phone.page.locator('img[src*="/media/"]:visible').nth(2).waitFor();
  await captureScreen(phone, 'profile');
  for (const tab of ['rides', 'groups', 'mentions']) {
    await phone.getByRole('radio', translate(`profile.tabs.${tab}.title`)).click();
    await phone.page.mouse.wheel(0, 150);
    await captureScreen(phone, `profile-${tab}`);
  }
  await phone.tapButton(translate('profile.edit'));
  await captureScreen(phone, 'profile-edit');
  for (const screen of ['statistics', 'achievements', 'follows']) {
    await phone.restartApp(`${path}/${screen}`);
    await captureScreen(phone, `profile-${screen}`);
  }
});

test('another rider', async ({ openSeededPhone, server, captureScreen, translate }) => {
  const phone = await openSeededPhone('/follow-requests', 'sari_vespa');
  await captureScreen(phone, 'profile-requests');
  await phone.tapButton(/^jun_rizal/);
  await captureScreen(phone, 'profile-other');
  await phone.tapButton(translate('common.moreActions'));
  await captureScreen(phone, 'profile-menu');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /jun_rizal/ })
    .click();
  await captureScreen(phone, 'profile-block');
  const path = await getProfilePath(server, 'linh_danang');
  await phone.restartApp(`${path}/follows?list=following`);
  await captureScreen(phone, 'profile-following');
  await phone.restartApp(`${path}/garage`);
  await captureScreen(phone, 'profile-garage');
});

test('profile states', async ({ openPhone, server, captureScreen, captureQueryStates }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, `/rider/${user.id}`);
  await captureScreen(phone, 'profile-empty');
  for (const screen of ['statistics', 'follows', 'garage']) {
    await phone.restartApp(`/rider/${user.id}/${screen}`);
    await captureScreen(phone, `profile-${screen}-empty`);
  }
  await phone.restartApp('/follow-requests');
  await captureScreen(phone, 'profile-requests-empty');
  await captureQueryStates(phone, `/rider/${user.id}`, 'profile');
});

test('long texts and figures', async ({ openPhone, server, captureScreen }) => {
  const rider = await createUser(server.context, {
    username: 'muhammad_wahyu_w1750',
    locationText: 'Kabupaten Lima Puluh Kota, Sumatera Barat, Indonesia',
    bio: 'Sunmori tiap Minggu, touring tiap libur panjang. '.repeat(4),
  });
  await createMotorcycle(server.context, rider, {
    make: 'Royal Enfield',
    model: 'Continental GT 650 Mr Clean',
  });
  const ride = await createRide(server.context, rider, createRideUpload({ visibility: 'public' }));
  const totals = { distanceM: 12_480_000, movingTimeS: 990_000, elevGainM: 128_450 };
  await server.context.db('rides').where({ id: ride.id }).update(totals);
  const viewer = await createUser(server.context);
  await createFollow(server.context, viewer, rider);
  const phone = await openPhone(viewer, `/rider/${rider.id}`);
  await captureScreen(phone, 'profile-long');
  const ownPhone = await openPhone(rider, `/rider/${rider.id}/statistics`);
  await captureScreen(ownPhone, 'profile-statistics-long');
});

test('privacy and blocks', async ({ openPhone, server, captureScreen }) => {
  const user = await createUser(server.context);
  const rider = await createUser(server.context, { locationText: 'Bandung' });
  const phone = await openPhone(user, '/settings/privacy');
  await captureScreen(phone, 'privacy');
  await phone.restartApp('/settings/blocked');
  await captureScreen(phone, 'blocked-empty');
  await createBlock(server.context, user, rider);
  await phone.restartApp('/settings/blocked');
  await captureScreen(phone, 'blocked');
  await phone.restartApp(`/rider/${rider.id}`);
  await captureScreen(phone, 'profile-unavailable');
});
