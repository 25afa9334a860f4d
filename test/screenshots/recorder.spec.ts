import { createLiveRide } from '../../dev/seed/factories/events';
import { seedDatabase } from '../../dev/seed/seedDatabase';
import { createRoadFixes } from '../../dev/tracks/createRoadFixes';
import { ROADS } from '../../dev/tracks/roads';
import { test } from './fixtures';

const TRACK = createRoadFixes(ROADS.haiVan);

test.beforeAll(({ server }) => seedDatabase(server.context));

test('a followed route, a group ride, a check-in and a live link at once', async ({
  server: { context },
  openSeededPhone,
  captureScreen,
  translate,
}) => {
  const admin = await context.db('users').where({ username: 'an_tren_deo' }).first();
  const group = await context.db('groups').where({ name: 'Da Nang Riders' }).first();
  await createLiveRide(context, admin, { groupId: group.id, participants: [] });
  const phone = await openSeededPhone('/rides');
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
