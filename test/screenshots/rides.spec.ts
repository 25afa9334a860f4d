import { randomUUID } from 'node:crypto';

import { createUser } from '../../dev/seed/factories/users';
import { createRoadFixes } from '../../dev/tracks/createRoadFixes';
import { ROADS } from '../../dev/tracks/roads';
import { test } from './fixtures';

test('history and detail', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/rides');
  await captureScreen(phone, 'rides');
  await phone.getButton(/^First time over/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'rides-list');
  await phone.tapButton(/^Hai Van Pass/);
  await captureScreen(phone, 'ride-detail');
  await phone.page.getByTestId('elevation-chart').click({ position: { x: 110, y: 20 } });
  await captureScreen(phone, 'ride-replay');
  await phone.tapButton(translate('common.moreActions'));
  await captureScreen(phone, 'ride-menu');
  await phone.tapButton(translate('rides.delete'));
  await captureScreen(phone, 'ride-delete');
  await phone.tapDialogButton(translate('common.cancel'));
  await phone.tapButton(translate('common.moreActions'));
  await phone.tapButton(translate('rides.edit'));
  await captureScreen(phone, 'ride-edit');
});

test('history states', async ({ openPhone, server, captureScreen, captureQueryStates }) => {
  const phone = await openPhone(await createUser(server.context), '/rides');
  await captureScreen(phone, 'rides-empty');
  await captureQueryStates(phone, '/rides', 'rides');
});

test('detail states', async ({ openPhone, server, captureScreen, captureQueryStates }) => {
  const path = `/ride/${randomUUID()}`;
  const phone = await openPhone(await createUser(server.context), path);
  await captureScreen(phone, 'ride-unavailable');
  await captureQueryStates(phone, path, 'ride');
});

test('recorder', async ({ openSeededPhone, captureScreen, translate }) => {
  const track = createRoadFixes(ROADS.haiVan).slice(0, 700);
  const phone = await openSeededPhone('/recorder');
  await captureScreen(phone, 'recorder-ready');
  for (const locationAccess of ['denied', 'approximate', 'disabled']) {
    await phone.setState({ locationAccess });
    await phone.tapButton(translate('recorder.commands.start'));
    await captureScreen(phone, `recorder-${locationAccess}`);
  }

  await phone.setState({ locationAccess: 'granted' });
  await phone.moveTo(track[0]);
  await phone.tapButton(translate('recorder.commands.start'));
  await phone.playTrack(track);
  await phone.setState({ hasGpsSignal: false });
  await captureScreen(phone, 'recorder');
  await phone.advanceTime(15_000);
  await captureScreen(phone, 'recorder-weak-signal');
  await phone.tapButton(translate('recorder.commands.pause'));
  await captureScreen(phone, 'recorder-paused');
  await phone.tapButton(translate('recorder.commands.resume'));
  await phone.getButton(translate('recorder.commands.pause')).waitFor();

  await phone.restartApp('/rides');
  await captureScreen(phone, 'recorder-banner');
  await phone.restartApp('/recorder');
  await captureScreen(phone, 'recorder-interrupted');
  await phone.tapButton(translate('recorder.commands.save'));
  await captureScreen(phone, 'recorder-save');
  await phone.tapButton(translate('recorder.discardRide'));
  await captureScreen(phone, 'recorder-discard');
});
