import { accountEndpoints, authEndpoints, rideEndpoints } from '@kelok/core';
import { insertSession } from '@kelok/server/features/auth/sessionQueries';

import { createRideUpload } from '../../dev/seed/factories/rides';
import { createUser } from '../../dev/seed/factories/users';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { readZipEntries } from '../fakes/readZipEntries';
import { expect, test } from './support/fixtures';

async function getAccount(server, user) {
  return (await server.callApi(user, accountEndpoints.get)).body;
}

async function writeToSupport(phone, message) {
  await phone.tapButton('Help & Support');
  await phone.tapButton('Write to us');
  await phone.getField('Your message').fill(message);
  await phone.tapButton('Send');
  await expect(phone.getByRole('heading', 'Help & Support')).toBeVisible();
}

async function confirmDeletion(phone) {
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await phone.tapDialogButton('Delete');
}

function listStoredAccounts(phone) {
  return phone.page.evaluate(() => window.kelokPhone.services.files.listFileNames('accounts'));
}

async function readSharedFile({ page }) {
  await page.waitForFunction(() => window.kelokPhone.services.shareSheet.store.getState().items[0]);
  const bytes = await page.evaluate(async () => {
    const { shareSheet, files } = window.kelokPhone.services;
    const { storedPath } = shareSheet.store.getState().items[0].content;
    return [...(await files.readBytes(storedPath, 0, await files.getByteCount(storedPath)))];
  });
  return Buffer.from(bytes);
}

test('a new language applies to the screen and to the account', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, '/settings');

  await phone.tapButton('Language: English');
  await phone.getByRole('radio', 'ไทย').click();

  await expect(phone.getByRole('heading', 'การตั้งค่า')).toBeVisible();
  await expect.poll(() => getAccount(server, user)).toMatchObject({ language: 'th' });
});

test('Only me hides a public ride from other riders at once', async ({ openPhone, server }) => {
  const [user, viewer] = [await createUser(server.context), await createUser(server.context)];
  const ride = createRideUpload({ visibility: 'public' });
  await server.callApi(user, rideEndpoints.create, { body: ride });
  const getRideStatus = async () =>
    (await server.callApi(viewer, rideEndpoints.get, { params: { rideId: ride.id } })).status;
  expect(await getRideStatus()).toBe(200);
  const phone = await openPhone(user, '/settings');

  await phone.tapButton('Privacy');
  await phone.getByRole('radio', 'Only me').click();

  await expect.poll(getRideStatus).toBe(404);
});

test('two privacy changes in a row are both stored', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, '/settings/privacy');

  await phone.getByRole('switch', 'Approve followers').click();
  await phone
    .getByRole('radiogroup', 'Who can message me')
    .getByRole('radio', { name: 'Followers' })
    .click();

  await expect
    .poll(() => getAccount(server, user))
    .toMatchObject({ privacy: { approveFollowers: true, messagesFrom: 'followers' } });
});

test('a rider changes the password', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, '/settings/security');

  await phone.tapButton('Change password');
  await phone.getField('Current password').fill(TEST_PASSWORD);
  await phone.getField('New password').fill('a new password');
  await phone.tapButton('Save');

  await expect(phone.getText('Your password is changed.')).toBeVisible();
  const body = { email: user.email, password: 'a new password' };
  expect((await server.callApi(null, authEndpoints.signIn, { body })).status).toBe(200);
});

test('signing out other devices sends the other phone to Sign-in', async ({
  openPhone,
  server,
}) => {
  const { db, clock } = server.context;
  const user = await createUser(server.context);
  const otherPhone = await openPhone({
    ...user,
    token: await insertSession(db, user.id, clock.now()),
  });
  const phone = await openPhone(user, '/settings/security');

  await phone.tapButton('Sign out other devices');
  await phone.tapDialogButton('Sign out');

  await expect(otherPhone.getText('You were signed out.')).toBeVisible();
  await expect(phone.getText('This phone only')).toBeVisible();
});

test('the support form reaches the support address', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, '/settings');

  await writeToSupport(phone, 'My recording stops.');

  await expect
    .poll(() => server.fakes.smtp.listMessages('support@kelok.test'))
    .toContainEqual(expect.objectContaining({ replyTo: user.email }));
});

test('the outbox discards a write made offline', async ({ openPhone, server }) => {
  const phone = await openPhone(await createUser(server.context), '/settings');
  await phone.setState({ isOnline: false });
  await writeToSupport(phone, 'Never mind.');
  await phone.restartApp('/settings');
  await phone.tapButton('Outbox, 1 item not sent yet');

  await phone.tapButton('Discard');
  await phone.tapDialogButton('Discard');

  await expect(phone.getByRole('heading', 'Everything is sent')).toBeVisible();
});

test('Download my data shares an archive with the ride as GPX', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const ride = createRideUpload();
  await server.callApi(user, rideEndpoints.create, { body: ride });
  const phone = await openPhone(user, '/settings');

  await phone.tapButton('Download my data');
  await phone.tapButton('Prepare my file');
  await phone.tapButton('Download and save');

  const paths = [...readZipEntries(await readSharedFile(phone)).keys()];
  expect(paths).toContainEqual(expect.stringContaining(`${ride.id}.gpx`));
});

test('Delete account ends the account and erases it from both phones', async ({
  openPhone,
  server,
}) => {
  const { db, clock } = server.context;
  const user = await createUser(server.context);
  const otherPhone = await openPhone({
    ...user,
    token: await insertSession(db, user.id, clock.now()),
  });
  await expect.poll(() => listStoredAccounts(otherPhone)).toEqual([user.id]);
  const phone = await openPhone(user, '/settings');

  await confirmDeletion(phone);

  await expect(phone.getText('Your account is deleted.')).toBeVisible();
  for (const erasedPhone of [phone, otherPhone]) {
    await expect(erasedPhone.getByRole('heading', 'Sign in')).toBeVisible();
    await expect.poll(() => listStoredAccounts(erasedPhone)).toEqual([]);
  }
  expect(await getAccount(server, user)).toMatchObject({ code: 'unauthenticated' });
});

test('a rider deletes the account before Profile setup', async ({ openPhone, server }) => {
  const user = await createUser(server.context, { username: null });
  const phone = await openPhone(user);

  await confirmDeletion(phone);

  await expect(phone.getByRole('heading', 'Sign in')).toBeVisible();
  expect(await getAccount(server, user)).toMatchObject({ details: { isAccountDeleted: true } });
});
