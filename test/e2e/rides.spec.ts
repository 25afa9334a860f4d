import { rideEndpoints } from '@kelok/core';

import { createRideUpload } from '../../dev/seed/factories/rides';
import { createUser } from '../../dev/seed/factories/users';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { createStraightFixes } from '../fakes/locationFixes';
import { expect, test } from './support/fixtures';

/** 2 km at 60 km/h, climbing 60 m. */
const TRACK = createStraightFixes({ count: 121 }).map((fix, index) => ({
  ...fix,
  altM: 100 + index / 2,
}));

async function startRecording({ openPhone, server }) {
  const user = await createUser(server.context);
  const phone = await openPhone(user, '/rides');
  await phone.moveTo(TRACK[0]);
  await phone.tapButton(/^Start a ride/);
  await phone.tapButton('Start');
  await expect(phone.getButton('Pause')).toBeVisible();
  return { phone, user };
}

async function stopAndSave(phone) {
  await phone.tapButton('Stop');
  await phone.getField('Title').fill('Test ride');
  await phone.tapButton('Save ride');
  await expect(phone.getByRole('heading', 'Test ride')).toBeVisible();
}

async function listServerRides(server, user) {
  return (await server.callApi(user, rideEndpoints.listOwn)).body.items;
}

async function openUploadedRide({ openPhone, server }) {
  const user = await createUser(server.context);
  await server.callApi(user, rideEndpoints.create, {
    body: createRideUpload({ title: 'Kelok 9' }),
  });
  const phone = await openPhone(user, '/rides');
  await phone.tapButton(/^Kelok 9/);
  await expect(phone.getButton('Replay')).toBeVisible();
  return { phone, user };
}

test('acceptance 3: a 2 km ride recorded with the screen locked shows its figures', async ({
  openPhone,
  server,
}) => {
  const { phone } = await startRecording({ openPhone, server });

  await phone.setState({ isForeground: false });
  await phone.playTrack(TRACK);
  await phone.setState({ isForeground: true });
  await stopAndSave(phone);

  await expect(phone.getFigure('Distance: 2.0 km')).toBeVisible();
  await expect(phone.getFigure('Average: 60 km/h')).toBeVisible();
  await expect(phone.getFigure('Top speed: 60 km/h')).toBeVisible();
  await expect(phone.getFigure(/^Climb: (59|60) m$/)).toBeVisible();
});

test('a ride saved offline survives a restart and uploads once online', async ({
  openPhone,
  server,
}) => {
  const { phone, user } = await startRecording({ openPhone, server });
  await phone.setState({ isOnline: false });
  await phone.playTrack(TRACK);
  await stopAndSave(phone);
  await phone.restartApp('/rides');
  await expect(phone.getButton('Test ride, 2.0 km, Waiting to upload')).toBeVisible();

  await phone.setState({ isOnline: true });

  await expect(phone.getButton(/^Test ride, 2.0 km, \w+ · Easy/)).toBeVisible();
  expect(await listServerRides(server, user)).toMatchObject([
    { title: 'Test ride', visibility: 'private' },
  ]);
});

test('after a kill, the recording can be saved', async ({ openPhone, server }) => {
  const { phone } = await startRecording({ openPhone, server });
  await phone.playTrack(TRACK);

  await phone.restartApp();
  await phone.tapButton('Resume or save your ride, 2.0 km');
  await phone.tapButton('Save');
  await phone.tapButton('Save ride');

  await expect(phone.getButton('Replay')).toBeVisible();
  await expect(phone.getFigure('Distance: 2.0 km')).toBeVisible();
});

test('after a kill, the recording resumes as a second line', async ({ openPhone, server }) => {
  const { phone } = await startRecording({ openPhone, server });
  await phone.playTrack(TRACK.slice(0, 31));

  await phone.restartApp('/recorder');
  await phone.moveTo(TRACK[90]);
  await phone.tapButton('Resume');
  await phone.playTrack(TRACK.slice(90));

  await expect(phone.getFigure('Distance: 1.0 km')).toBeVisible();
  await expect(phone.page.getByTestId('map-line-live')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
});

test('a 401 signs out and keeps the ride for the next sign-in', async ({ openPhone, server }) => {
  const { phone, user } = await startRecording({ openPhone, server });
  await phone.playTrack(TRACK);
  await phone.setState({ isOnline: false });
  await stopAndSave(phone);
  await server.context.db('sessions').where({ userId: user.id }).delete();
  await phone.setState({ isOnline: true });

  await phone.getField('Password').fill(TEST_PASSWORD);
  await phone.tapButton('Sign in');

  await expect
    .poll(async () => server.context.db('rides').where({ userId: user.id }))
    .toHaveLength(1);
});

test('Discard asks first', async ({ openPhone, server }) => {
  const { phone } = await startRecording({ openPhone, server });
  await phone.tapButton('Stop');

  await phone.tapButton('Discard ride');
  await phone.tapDialogButton('Discard');

  await expect(phone.getButton(/^Start a ride/)).toBeVisible();
});

test('the next ride starts with the last chosen visibility', async ({ openPhone, server }) => {
  const { phone } = await startRecording({ openPhone, server });
  await phone.tapButton('Stop');
  await phone.getByRole('radio', 'Followers').click();
  await phone.tapButton('Save ride');
  await expect(phone.getButton('More actions')).toBeVisible();

  await phone.restartApp('/recorder');
  await phone.tapButton('Start');
  await phone.tapButton('Stop');

  await expect(phone.getByRole('radio', 'Followers')).toBeChecked();
});

for (const [state, expectedText] of [
  [{ locationAccess: 'denied' }, 'Location isn’t allowed'],
  [{ isStorageFull: true }, 'Your phone’s storage is full'],
]) {
  test(`the recorder explains ${JSON.stringify(state)}`, async ({ openPhone, server }) => {
    const { phone } = await startRecording({ openPhone, server });

    await phone.setState(state);

    await expect(phone.getText(expectedText)).toBeVisible();
  });
}

test('replay moves the elevation readout along the route', async ({ openPhone, server }) => {
  const { phone } = await openUploadedRide({ openPhone, server });

  await phone.tapButton('Replay');
  await phone.tapButton('Replay speed: 10 times');

  // The readout only passes through this range, so the default polling intervals could miss it.
  await expect
    .poll(() => phone.page.getByTestId('elevation-readout').textContent(), { intervals: [100] })
    .toMatch(/^[12]\.\d\skm/);
});

test('tapping the elevation chart places the replay marker', async ({ openPhone, server }) => {
  const { phone } = await openUploadedRide({ openPhone, server });

  await phone.page.getByTestId('elevation-chart').click();

  await expect(phone.page.getByTestId('elevation-readout')).toHaveText(/^4\.8 km/);
  await expect(phone.page.getByTestId('map-marker-rider')).toBeVisible();
});

test('an edit reaches the server', async ({ openPhone, server }) => {
  const { phone, user } = await openUploadedRide({ openPhone, server });

  await phone.tapButton('More actions');
  await phone.tapButton('Edit ride');
  await phone.getField('Title').fill('Kelok Sembilan');
  await phone.tapButton('Save');

  await expect(phone.getByRole('heading', 'Kelok Sembilan')).toBeVisible();
  await expect
    .poll(() => listServerRides(server, user))
    .toMatchObject([{ title: 'Kelok Sembilan' }]);
});

test('a deleted ride leaves the history and the server', async ({ openPhone, server }) => {
  const { phone, user } = await openUploadedRide({ openPhone, server });

  await phone.tapButton('More actions');
  await phone.tapButton('Delete ride');
  await phone.tapDialogButton('Delete');

  await expect(phone.getText('No rides yet')).toBeVisible();
  await expect.poll(() => listServerRides(server, user)).toEqual([]);
});
