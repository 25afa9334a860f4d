import { calculateDistanceM, parseGpx, rideEndpoints } from '@kelok/core';

import { createPublicRide } from '../../dev/seed/factories/storedRides';
import { createUser } from '../../dev/seed/factories/users';
import { createGpx } from '../fakes/createGpx';
import { createFix, createWindingFixes, FIX_ORIGIN } from '../fakes/locationFixes';
import { createRideThrough } from '../fakes/rideLines';
import { expect, test } from './support/fixtures';
import { dragMapDown, importFile, waitForSharedItem } from './support/routeActions';

/** Tests share a server, so each passes a `center` of its own. A ride starts `startKm` north of it. */
async function openDiscover({ openPhone, server }, center, rides) {
  const owner = await createUser(server.context);
  for (const { startKm, ...fields } of rides) {
    const line = createRideThrough(
      [
        [0, startKm * 1000],
        [9000, startKm * 1000],
      ],
      center,
    );
    await createPublicRide(server.context, owner, { ...line, ...fields });
  }
  const phone = await openPhone(await createUser(server.context), '/rides');
  await phone.moveTo(createFix(center));
  await phone.getByRole('radio', 'Discover').click();
  return phone;
}

async function openOwnRide({ openPhone, server }) {
  const user = await createUser(server.context);
  const ride = await createPublicRide(server.context, user, { title: 'Kelok 9' });
  return openPhone(user, `/ride/${ride.id}`);
}

async function getSharedDistanceFromHomeM(phone) {
  const { content } = await waitForSharedItem(phone);
  return calculateDistanceM(FIX_ORIGIN, parseGpx(content.text).segments[0][0]);
}

test('a filter narrows the nearby routes', async ({ openPhone, server }) => {
  const phone = await openDiscover({ openPhone, server }, { lat: 1, lng: 111 }, [
    { title: 'Tarmac', startKm: 3 },
    { title: 'Gravel', startKm: 6, terrain: 'offroad' },
  ]);
  await expect(phone.getButton(/^Tarmac/)).toBeVisible();

  await phone.tapButton('Filters');
  await phone.getByRole('radio', 'Off-road').click();
  await phone.tapButton('Apply');

  await expect(phone.getButton(/^Gravel/)).toBeVisible();
  await expect(phone.getButton(/^Tarmac/)).toBeHidden();
});

test('Search this area finds a route outside the first radius', async ({ openPhone, server }) => {
  const phone = await openDiscover({ openPhone, server }, { lat: 1, lng: 117 }, [
    { title: 'Far north', startKm: 120 },
  ]);
  await expect(phone.getText('No routes here')).toBeVisible();

  await dragMapDown(phone, 'discover-map', 120);
  await phone.tapButton('Search this area');

  await expect(phone.getButton(/^Far north/)).toBeVisible();
});

test('a saved route can be ridden offline after a restart', async ({ openPhone, server }) => {
  const phone = await openDiscover({ openPhone, server }, { lat: -2, lng: 112 }, [
    { title: 'River road', startKm: 3 },
  ]);
  await phone.tapButton(/^River road/);
  await phone.tapButton('Save');
  await expect(phone.getButton('Saved')).toBeVisible();
  await phone.setState({ isOnline: false });
  await phone.restartApp('/rides');

  await phone.getByRole('radio', 'Saved').click();
  await phone.tapButton(/^River road/);
  await phone.tapButton('Ride this route');

  await expect(phone.getButton('Hide route: River road')).toBeVisible();
  await expect(phone.page.getByTestId('map-line-followed')).toBeAttached();
});

test('a shared GPX route leaves out the start', async ({ openPhone, server }) => {
  const phone = await openOwnRide({ openPhone, server });

  await phone.tapButton('Share ride');
  await phone.tapButton(/^Share as a GPX route/);

  expect(await getSharedDistanceFromHomeM(phone)).toBeGreaterThan(200);
});

test('sharing to the feed opens the composer with the ride', async ({ openPhone, server }) => {
  const phone = await openOwnRide({ openPhone, server });

  await phone.tapButton('Share ride');
  await phone.tapButton(/^Post on Kelok/);

  await expect(phone.page).toHaveURL(/\/compose/);
  await expect(phone.getText('Kelok 9')).toBeVisible();
});

test('the full export asks first, and holds the start', async ({ openPhone, server }) => {
  const phone = await openOwnRide({ openPhone, server });

  await phone.tapButton('More actions');
  await phone.tapButton(/^Export my full ride/);
  await phone.tapDialogButton('Export');

  expect(await getSharedDistanceFromHomeM(phone)).toBeLessThan(20);
});

test('a zone added on the map hides that part of a past ride', async ({ openPhone, server }) => {
  const [owner, stranger] = [await createUser(server.context), await createUser(server.context)];
  const ride = await createPublicRide(
    server.context,
    owner,
    createRideThrough([
      [-5000, 0],
      [5000, 0],
    ]),
  );
  const phone = await openPhone(owner, '/settings/privacy-zones');
  await phone.moveTo(createFix());

  await phone.tapButton('Add a zone');
  await phone.getField('Name').fill('Work');
  await phone.tapButton('Hide this place');

  await expect(phone.getButton(/^Work, Bangkok · Today/)).toBeVisible();
  const { body } = await server.callApi(stranger, rideEndpoints.get, {
    params: { rideId: ride.id },
  });
  expect(body.segmentStartIndexes).toHaveLength(2);
});

test('importing a file twice adds one private ride', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, '/rides');
  const gpx = createGpx([createWindingFixes(100)]);
  await importFile(phone, gpx);
  await expect(phone.getButton(/^Grey parts/)).toBeVisible();
  await phone.tapButton('Back');

  await importFile(phone, gpx);

  await expect(phone.getText('You’ve already imported this file.')).toBeVisible();
  const { body } = await server.callApi(user, rideEndpoints.listOwn);
  expect(body.items).toMatchObject([{ title: 'Logged ride', visibility: 'private' }]);
});

test('a file of waypoints gets a message that says so', async ({ openPhone, server }) => {
  const phone = await openPhone(await createUser(server.context), '/rides');

  await importFile(phone, '<gpx><wpt lat="1" lon="2"/></gpx>');

  await expect(phone.getText('This file has only waypoints')).toBeVisible();
});
