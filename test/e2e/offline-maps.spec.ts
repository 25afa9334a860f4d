import { rideEndpoints } from '@kelok/core';

import { writeSampleRegion } from '../../dev/maps/writeSampleRegion';
import { createRideUpload } from '../../dev/seed/factories/rides';
import { createUser } from '../../dev/seed/factories/users';
import { createRoadFixes } from '../../dev/tracks/createRoadFixes';
import { ROADS } from '../../dev/tracks/roads';
import { test as base, expect } from './support/fixtures';
import { listDrawnFeatures, regionFixtures, stallDownloads } from './support/mapRegions';

const SCREEN_PATH = '/settings/offline-maps';

const test = base.extend(regionFixtures);

async function downloadRegion(phone) {
  await phone.tapButton('Download Da Nang');
  await expect(phone.getText('Ready · 2.0 MB')).toBeVisible();
}

/** The app stores them soon after launch, and logs an error if the storage is full by then. */
async function waitForStoredContacts({ page }, user) {
  const path = `accounts/${user.id}/emergency-contacts.json`;
  await expect
    .poll(() => page.evaluate((value) => window.kelokPhone.services.files.readText(value), path))
    .not.toBeNull();
}

test('says so when the server offers no regions', async ({ server, openPhone }) => {
  const phone = await openPhone(await createUser(server.context), '/settings');

  await phone.tapButton(/^Offline maps/);

  await expect(phone.getText('No regions yet')).toBeVisible();
});

test('draws a ride on a downloaded region with no network', async ({
  server,
  openPhone,
  previewUrl,
  regionDirectory,
}) => {
  await writeSampleRegion(regionDirectory, 'Da Nang');
  const rider = await createUser(server.context);
  const body = createRideUpload({ title: 'Hai Van' }, createRoadFixes(ROADS.haiVan));
  await server.callApi(rider, rideEndpoints.create, { body });
  const phone = await openPhone(rider, SCREEN_PATH);
  await downloadRegion(phone);
  await phone.restartApp('/rides');
  await phone.tapButton(/^Hai Van/);
  await expect(phone.getButton('Replay')).toBeVisible();
  await phone.tapButton('Back');

  await phone.setState({ isOnline: false });
  await phone.page.route(
    (url) => url.origin !== previewUrl,
    (route) => route.abort(),
  );
  await phone.tapButton(/^Hai Van/);

  await expect(phone.getText('© OpenStreetMap')).toBeVisible();
  await expect
    .poll(() => listDrawnFeatures(phone))
    .toEqual(
      expect.arrayContaining([
        { layerId: 'major_road-surface' },
        { layerId: 'town-labels', name: 'Hải Vân' },
        { layerId: 'overlay-lines' },
      ]),
    );
});

test('resumes a download after a restart', async ({ server, openPhone, regionDirectory }) => {
  await writeSampleRegion(regionDirectory, 'Da Nang');
  const phone = await openPhone(await createUser(server.context), SCREEN_PATH);
  const endStall = await stallDownloads(phone);
  await phone.tapButton('Download Da Nang');
  await expect(phone.getText('0.6 MB of 2.0 MB')).toBeVisible();
  await phone.restartApp(SCREEN_PATH);
  await endStall();
  await expect(phone.getText('Paused · 0.6 MB of 2.0 MB')).toBeVisible();

  await phone.tapButton('Resume Da Nang');

  await expect(phone.getText('Ready · 2.0 MB')).toBeVisible();
});

test('updates a region whose file the operator replaced', async ({
  server,
  openPhone,
  regionDirectory,
}) => {
  await writeSampleRegion(regionDirectory, 'Da Nang');
  const phone = await openPhone(await createUser(server.context), SCREEN_PATH);
  await downloadRegion(phone);
  await writeSampleRegion(regionDirectory, 'Da Nang', { townName: 'Lăng Cô' });
  await phone.restartApp(SCREEN_PATH);

  await phone.tapButton('Update Da Nang');
  await phone.tapButton(/^Da Nang, Ready/);

  await expect
    .poll(() => listDrawnFeatures(phone))
    .toContainEqual({ layerId: 'town-labels', name: 'Lăng Cô' });
});

test('says how much space a download lacks', async ({ server, openPhone, regionDirectory }) => {
  await writeSampleRegion(regionDirectory, 'Da Nang');
  const user = await createUser(server.context);
  const phone = await openPhone(user, SCREEN_PATH);
  await waitForStoredContacts(phone, user);
  await phone.setState({ isStorageFull: true });

  await phone.tapButton('Download Da Nang');

  await expect(phone.getText('Free up 102 MB and try again.')).toBeVisible();
});

test('deleting a region frees its space', async ({ server, openPhone, regionDirectory }) => {
  await writeSampleRegion(regionDirectory, 'Da Nang');
  const phone = await openPhone(await createUser(server.context), SCREEN_PATH);
  await downloadRegion(phone);

  await phone.tapButton('More actions for Da Nang');
  await phone.tapButton('Delete map');
  await phone.tapDialogButton('Delete');

  await expect(phone.getFigure('Used: 0 MB')).toBeVisible();
  await expect(phone.getButton('Download Da Nang')).toBeVisible();
});
