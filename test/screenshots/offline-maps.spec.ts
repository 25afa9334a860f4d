import { writeSampleRegion } from '../../dev/maps/writeSampleRegion';
import { createUser } from '../../dev/seed/factories/users';
import { regionFixtures, stallDownloads } from '../e2e/support/mapRegions';
import { test as base } from './fixtures';

const SCREEN_PATH = '/settings/offline-maps';
const REGION_NAMES = [
  'Đà Nẵng',
  'Chiang Mai and the Mae Hong Son Loop',
  'Metro Manila',
  'Sumatera Barat',
];

const test = base.extend(regionFixtures);

test('regions', async ({ server, openPhone, regionDirectory, captureScreen, translate }) => {
  for (const name of REGION_NAMES) await writeSampleRegion(regionDirectory, name);
  const phone = await openPhone(await createUser(server.context), SCREEN_PATH);
  const getAction = (action, index) =>
    phone.getButton(translate(`maps.actions.${action}`).replace('{{name}}', REGION_NAMES[index]));
  await captureScreen(phone, 'maps');

  await getAction('download', 0).click();
  await getAction('more', 0).click();
  await captureScreen(phone, 'maps-menu');
  await phone.tapButton(translate('maps.verify'));
  await captureScreen(phone, 'maps-verified');

  await writeSampleRegion(regionDirectory, REGION_NAMES[0], { townName: 'Lăng Cô' });
  await phone.restartApp(SCREEN_PATH);
  await stallDownloads(phone);
  await getAction('download', 2).click();
  await getAction('download', 1).click();
  await captureScreen(phone, 'maps-downloading');
  await getAction('pause', 2).click();
  await getAction('pause', 1).click();
  await captureScreen(phone, 'maps-paused');
  await phone.setState({ isStorageFull: true });
  await getAction('resume', 1).click();
  await phone.getText(translate('maps.noSpaceTitle')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'maps-no-space');

  await phone.setState({ isOnline: false });
  await phone.tapButton(/^Đà Nẵng/);
  await phone.page.waitForFunction(() => window.kelokOfflineMap?.loaded());
  await captureScreen(phone, 'maps-preview');
});

test('list states', async ({ server, openPhone, captureScreen, captureQueryStates }) => {
  const phone = await openPhone(await createUser(server.context), SCREEN_PATH);
  await captureScreen(phone, 'maps-empty');
  await captureQueryStates(phone, SCREEN_PATH, 'maps');
});
