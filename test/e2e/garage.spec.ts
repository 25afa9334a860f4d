import { garageEndpoints } from '@kelok/core';

import { createMotorcycle, createReminder } from '../../dev/seed/factories/motorcycles';
import { createPhoto } from '../../dev/seed/factories/photos';
import { createUser } from '../../dev/seed/factories/users';
import { createStraightFixes } from '../fakes/locationFixes';
import { expect, test } from './support/fixtures';

/** 2.5 km. */
const TRACK = createStraightFixes({ count: 151 });

/** Its oil change is due at 13,000 km. */
async function createOwnedMotorcycle({ context }, odometerReadingKm) {
  const user = await createUser(context);
  const motorcycle = await createMotorcycle(context, user, { odometerReadingKm });
  await createReminder(context, motorcycle, { odometerKm: 10_000, intervalKm: 3000 });
  return { user, path: `/garage/${motorcycle.id}` };
}

function pollGarage(server, user) {
  return expect.poll(async () => (await server.callApi(user, garageEndpoints.list)).body);
}

test('a saved ride brings a reminder due', async ({ openPhone, server }) => {
  const { user } = await createOwnedMotorcycle(server, 12_998);
  const phone = await openPhone(user, '/rides');
  await phone.tapButton('Your profile');
  await expect(phone.getText('Oil change in 2 km')).toBeVisible();
  await phone.tapButton('Back');
  await phone.moveTo(TRACK[0]);
  await phone.tapButton(/^Start a ride/);
  await phone.tapButton('Start');
  await expect(phone.getButton('Pause')).toBeVisible();
  await phone.playTrack(TRACK);
  await phone.tapButton('Stop');
  await expect(phone.getButton('Bike: Honda CB500X')).toBeVisible();

  await phone.tapButton('Save ride');

  await expect(phone.getButton('Replay')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapButton('Your profile');
  await expect(phone.getText('Oil change due now')).toBeVisible();
});

test('logging the service restarts its reminder', async ({ openPhone, server }) => {
  const { user, path } = await createOwnedMotorcycle(server, 13_100);
  const phone = await openPhone(user, path);
  await phone.tapButton('Log as done: Oil change');
  await phone.tapButton(/^Currency/);
  await phone.getByRole('radio', /^IDR/).click();
  await phone.getField('Cost (optional)').fill('85rb');

  await phone.tapButton('Save');

  await expect(phone.getText('Oil change in 3,000 km')).toBeVisible();
  await expect(phone.getText('Rp 85,000')).toBeVisible();
});

test('a motorcycle and a reminder added offline are sent after a restart', async ({
  openPhone,
  server,
}) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, '/garage');
  await phone.setState({ isOnline: false });
  await phone.tapButton('Add a bike');
  await phone.tapButton('Gallery');
  await expect(phone.getButton('Remove photo 1')).toBeVisible();
  await phone.getField('Make').fill('Vespa');
  await phone.getField('Model').fill('Sprint');
  await phone.getField('Year').fill('2018');
  await phone.getField('Odometer now (km)').fill('21.700');
  await phone.tapButton('Save');
  await phone.tapButton(/Vespa Sprint/);
  await phone.tapButton(/^Add a reminder/);
  await phone.getByRole('radio', 'Road tax').click();
  await phone.tapButton('Save');
  await expect(phone.getText(/Road tax in 36\d days/)).toBeVisible();

  await phone.restartApp();
  await phone.setState({ isOnline: true });

  await pollGarage(server, user).toMatchObject([
    {
      odometerKm: 21_700,
      photoUrl: expect.any(String),
      reminders: [{ kind: 'road_tax', intervalKm: null, intervalMonths: 12 }],
    },
  ]);
});

test('a corrected odometer moves the reminders', async ({ openPhone, server }) => {
  const { user, path } = await createOwnedMotorcycle(server, 10_500);
  const phone = await openPhone(user, path);
  await phone.tapButton('Correct the odometer');
  await phone.getField('Odometer now (km)').fill('12,580');

  await phone.tapButton('Save');

  await expect(phone.getText('Oil change in 420 km')).toBeVisible();
  await pollGarage(server, user).toMatchObject([{ odometerKm: 12_580 }]);
});

test('Sell this bike fills in the listing', async ({ openPhone, server: { context } }) => {
  const user = await createUser(context);
  const photo = await createPhoto(context, user);
  const motorcycle = await createMotorcycle(context, user, { photo });
  const phone = await openPhone(user, `/garage/${motorcycle.id}`);
  await phone.tapButton('More actions');

  await phone.tapButton('Sell this bike');

  await expect(phone.getField('Title')).toHaveValue('Honda CB500X, 2021');
  await expect(phone.getByRole('radio', 'Motorcycles')).toBeChecked();
  await expect(phone.page.locator(`img[src*="${photo.id}"]:visible`)).toHaveCount(1);
});
