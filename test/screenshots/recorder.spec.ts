import { createLiveRide } from '../../dev/seed/factories/events';
import { createEmergencyContact } from '../../dev/seed/factories/safety';
import { createUser } from '../../dev/seed/factories/users';
import { seedDatabase } from '../../dev/seed/seedDatabase';
import { createRoadFixes } from '../../dev/tracks/createRoadFixes';
import { ROADS } from '../../dev/tracks/roads';
import { createStraightFixes } from '../fakes/locationFixes';
import { test } from './fixtures';

const TRACK = createRoadFixes(ROADS.haiVan);

test.beforeAll(({ server }) => seedDatabase(server.context));

test('a followed route, a group ride, a check-in and a live link at once', async ({
  server: { context },
  openPhone,
  captureScreen,
  translate,
}) => {
  const user = await createUser(context);
  await createEmergencyContact(context, user);
  await createLiveRide(context, user);
  const phone = await openPhone(user, '/rides');
  const tapButton = (key) => phone.tapButton(translate(key));
  const tapTile = (key) => phone.tapButton(new RegExp(`^${translate(key)}: `));

  await phone.getByRole('radio', translate('rides.views.discover')).click();
  await phone.tapButton(/^Vòng Sơn Trà/);
  await tapButton('rides.saved.follow');
  await phone.moveTo(TRACK[0]);
  await tapButton('recorder.commands.start');
  await tapTile('checkIn.link.title');
  await tapButton('checkIn.link.share');
  await tapButton('common.back');
  await tapTile('checkIn.title');
  await tapButton('checkIn.arm');
  await tapButton('common.back');
  await phone.playTrack(TRACK.slice(0, 200));
  await captureScreen(phone, 'recorder-full');
  await phone.setState({ isOnline: false });
  await captureScreen(phone, 'recorder-full-offline');
  await phone.restartApp('/recorder');
  await captureScreen(phone, 'recorder-full-interrupted');
});

test('high speed and full storage', async ({ server, openPhone, captureScreen, translate }) => {
  const track = createStraightFixes({ count: 60, speedKmh: 128 });
  const phone = await openPhone(await createUser(server.context), '/recorder');
  await phone.moveTo(track[0]);
  await phone.tapButton(translate('recorder.commands.start'));
  await phone.getButton(translate('recorder.commands.pause')).waitFor();
  await phone.playTrack(track.slice(0, 50));
  await phone.setState({ hasGpsSignal: false });
  await captureScreen(phone, 'recorder-fast');
  await phone.setState({ hasGpsSignal: true, isStorageFull: true });
  await phone.playTrack(track.slice(50));
  await captureScreen(phone, 'recorder-storage-full');
});
