import { writeFileSync } from 'node:fs';

import { createPublicRide } from '../../dev/seed/factories/storedRides';
import { createUser } from '../../dev/seed/factories/users';
import { dragMapDown, importFile, waitForSharedItem } from '../e2e/support/routeActions';
import { createGpx } from '../fakes/createGpx';
import { createWindingFixes } from '../fakes/locationFixes';
import { createRideThrough } from '../fakes/rideLines';
import { test } from './fixtures';

test('discover', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/rides');
  await phone.getByRole('radio', translate('rides.views.discover')).click();
  await captureScreen(phone, 'discover');
  await phone.page
    .getByTestId(/^map-marker-/)
    .getByRole('button')
    .last()
    .click();
  await dragMapDown(phone, 'discover-map', 25);
  await captureScreen(phone, 'discover-selected');
  await phone.tapButton(translate('filters.title'));
  await captureScreen(phone, 'discover-filters');
  await phone.getByRole('radio', /^200\+/).click();
  await phone.tapButton(translate('filters.apply'));
  await captureScreen(phone, 'discover-empty');
});

test('discover with no place or signal', async ({
  openPhone,
  server,
  captureScreen,
  translate,
}) => {
  const phone = await openPhone(await createUser(server.context), '/rides');
  await phone.setState({ locationAccess: 'denied' });
  await phone.getByRole('radio', translate('rides.views.discover')).click();
  await captureScreen(phone, 'discover-no-place');
  await phone.setState({ locationAccess: 'granted', isOnline: false });
  await phone.page.getByTestId('discover-map').waitFor();
  await captureScreen(phone, 'discover-offline');
});

test('saved routes', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/rides');
  const savedView = phone.getByRole('radio', translate('rides.views.saved'));
  await savedView.click();
  await captureScreen(phone, 'routes-empty');
  await phone.tapButton(translate('rides.saved.findRoutes'));
  await phone.tapButton(/^Vòng Sơn Trà/);
  await phone.tapButton(translate('common.save'));
  await captureScreen(phone, 'ride-of-another-rider');
  await phone.tapButton(translate('common.back'));
  await savedView.click();
  await captureScreen(phone, 'routes');
  await phone.tapButton(/^Vòng Sơn Trà/);
  await captureScreen(phone, 'routes-detail');
  await phone.tapButton(translate('rides.saved.follow'));
  await captureScreen(phone, 'routes-followed');
});

test('a ride wholly inside zones', async ({ openPhone, server, captureScreen }) => {
  const line = createRideThrough([
    [0, 0],
    [0, 180],
  ]);
  const ride = await createPublicRide(server.context, await createUser(server.context), line);
  await captureScreen(
    await openPhone(await createUser(server.context), `/ride/${ride.id}`),
    'ride-hidden',
  );
});

test('sharing', async ({ openSeededPhone, captureScreen, translate }, { project }) => {
  const phone = await openSeededPhone('/rides');
  await phone.tapButton(/^Hai Van Pass/);
  await phone.tapButton(translate('rides.share.title'));
  await captureScreen(phone, 'ride-share');
  await phone.tapButton(translate('rides.share.image'));
  const [, base64] = (await waitForSharedItem(phone)).content.imageUri.split(',');
  writeFileSync(`screenshots/${project.name}-light/ride-shared-image.png`, base64, 'base64');
});

test('import', async ({ openPhone, server, captureScreen, translate }) => {
  const phone = await openPhone(await createUser(server.context), '/rides');
  await phone.setState({ isOnline: false });
  await importFile(phone, '<gpx><wpt lat="1" lon="2"/></gpx>', translate('rides.import.action'));
  await captureScreen(phone, 'import-failed');

  // The import yields to the screen through a timer, so without timers it stays in progress.
  await phone.page.evaluate(() => {
    window.kelokPhone.services.clock.startTimer = () => () => undefined;
  });
  await importFile(
    phone,
    createGpx([createWindingFixes(40_000)]),
    translate('rides.import.pickAnother'),
  );
  await captureScreen(phone, 'import-progress');

  await phone.restartApp('/rides');
  await importFile(phone, createGpx([createWindingFixes(100)]), translate('rides.import.action'));
  await phone.getText(translate('rides.import.added.ride')).waitFor();
  await captureScreen(phone, 'ride-waiting');
  await phone.getText(translate('rides.import.added.ride')).waitFor({ state: 'hidden' });
  await phone.tapButton(translate('rides.share.title'));
  await captureScreen(phone, 'ride-share-waiting');
});

test('privacy zones', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/settings/privacy-zones');
  await captureScreen(phone, 'zones');
  await phone.tapButton(translate('rides.zones.add'));
  await captureScreen(phone, 'zones-new');
});

test('privacy zone states', async ({ openPhone, server, captureScreen, captureQueryStates }) => {
  const phone = await openPhone(await createUser(server.context), '/settings/privacy-zones');
  await captureScreen(phone, 'zones-empty');
  await captureQueryStates(phone, '/settings/privacy-zones', 'zones');
});
