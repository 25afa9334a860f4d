import { randomUUID } from 'node:crypto';

import { setEventState } from '@kelok/server/features/events/eventService';
import { setSignal } from '@kelok/server/features/events/liveRideService';
import { relayPositions } from '@kelok/server/features/events/relayPositions';
import { submitAlert } from '@kelok/server/features/safety/alertService';

import { createLiveRide, createPlannedEvent } from '../../dev/seed/factories/events';
import { createAlertRequest } from '../../dev/seed/factories/safety';
import { createUser } from '../../dev/seed/factories/users';
import { seedDatabase } from '../../dev/seed/seedDatabase';
import { createRoadFixes } from '../../dev/tracks/createRoadFixes';
import { ROADS } from '../../dev/tracks/roads';
import { test } from './fixtures';

const TRACK = createRoadFixes(ROADS.haiVan);

test.beforeAll(({ server }) => seedDatabase(server.context));

function findRow({ context }, tableName, filter) {
  return context.db(tableName).where(filter).first();
}

function createPosition(fixIndex, ageMs = 0) {
  return { lat: TRACK[fixIndex].lat, lng: TRACK[fixIndex].lng, ageMs };
}

test('list and form', async ({ openSeededPhone, server, captureScreen, translate }) => {
  const phone = await openSeededPhone('/groups');
  await captureScreen(phone, 'events-own');

  for (const [name, screenName] of [
    ['Sunday Coffee Crew', 'events-empty'],
    ['Da Nang Riders', 'events-list'],
  ]) {
    await phone.restartApp(`/group/${(await findRow(server, 'groups', { name })).id}`);
    await phone.getText(new RegExp(`^${translate('groups.tabs.events')}$`)).click();
    await phone.getText(translate('events.periods.past')).hover();
    await phone.page.waitForTimeout(300);
    await phone.page.mouse.wheel(0, 600);
    await captureScreen(phone, screenName);
  }

  await phone.tapButton(translate('events.plan'));
  await captureScreen(phone, 'event-form');
  await phone.tapButton(translate('events.form.publish'));
  await captureScreen(phone, 'event-form-errors');
});

test('detail', async ({
  openSeededPhone,
  server,
  captureScreen,
  captureQueryStates,
  translate,
}) => {
  const event = await findRow(server, 'events', { title: 'Over the pass for Lang Co oysters' });
  const phone = await openSeededPhone(`/event/${event.id}`, 'linh_danang');
  await captureScreen(phone, 'event');
  await phone.setState({ isOnline: false });
  await phone.tapButton(translate('events.actions.join'));
  await captureScreen(phone, 'event-unsent');

  const adminPhone = await openSeededPhone(`/event/${event.id}`);
  await adminPhone.tapButton(translate('common.moreActions'));
  await captureScreen(adminPhone, 'event-menu');
  await adminPhone.restartApp(`/event/${event.id}/edit`);
  await captureScreen(adminPhone, 'event-edit');
  await captureQueryStates(adminPhone, `/event/${randomUUID()}`, 'event');
});

test('cancelled and live', async ({ openPhone, server: { context }, captureScreen, translate }) => {
  const admin = await createUser(context);
  const event = await createPlannedEvent(context, admin, {
    title: 'Touring akhir tahun Bukittinggi, Kelok Sembilan dan Lembah Harau',
  });
  const phone = await openPhone(admin, `/event/${event.id}`);
  await phone.tapButton(translate('common.moreActions'));
  await phone.tapButton(translate('events.actions.cancel'));
  await captureScreen(phone, 'event-cancel-confirmation');
  await phone.tapDialogButton(translate('events.actions.cancel'));
  await captureScreen(phone, 'event-cancelled');
  await phone.restartApp(`/event/${(await createLiveRide(context, admin)).id}`);
  await captureScreen(phone, 'event-live');
});

test('live ride', async ({ openSeededPhone, server, captureScreen, translate }) => {
  const { context } = server;
  const [admin, minh, linh, ploy, budi, jun] = await Promise.all(
    ['an_tren_deo', 'minh_cb500', 'linh_danang', 'ploy_cnx', 'budi_minang', 'jun_rizal'].map(
      (username) => findRow(server, 'users', { username }),
    ),
  );
  const group = await findRow(server, 'groups', { name: 'Da Nang Riders' });
  const { id: eventId } = await createLiveRide(context, admin, {
    groupId: group.id,
    participants: [minh, linh, ploy, budi, jun],
  });
  const moveRider = ({ id: userId }, position) =>
    relayPositions(context, [{ type: 'position', eventId, userId, ...position }]);

  const phone = await openSeededPhone('/groups');
  await phone.moveTo(TRACK[600]);
  await captureScreen(phone, 'live-ride-card');
  await moveRider(minh, createPosition(740));
  await moveRider(linh, createPosition(670, 10_000));
  await moveRider(ploy, createPosition(520));
  await moveRider(budi, createPosition(430, 130_000));
  await phone.tapButton(new RegExp(`^${translate('events.openLiveMap')}`));
  await captureScreen(phone, 'live-ride-watching');
  await phone.setState({ locationAccess: 'denied' });
  await phone.tapButton(translate('events.live.share'));
  await captureScreen(phone, 'live-ride-denied');

  await phone.setState({ locationAccess: 'granted' });
  await phone.tapButton(translate('events.live.share'));
  const hiddenNotice = phone.getText(translate('events.zones.hidden.title'));
  await hiddenNotice.waitFor();
  await captureScreen(phone, 'live-ride-hidden');
  await hiddenNotice.click();
  await captureScreen(phone, 'live-ride-reveal');
  await phone.tapDialogButton(translate('events.zones.reveal'));
  await hiddenNotice.waitFor({ state: 'hidden' });
  await captureScreen(phone, 'live-ride');
  await phone.getByRole('switch', translate('events.signals.break')).click();
  await setSignal(context, { eventId, userId: linh.id }, 'fuel');
  await moveRider(ploy, createPosition(260));
  await captureScreen(phone, 'live-ride-signals');
  await phone.tapButton(translate('events.riderCount_other').replace('{{count}}', 6));
  await captureScreen(phone, 'live-ride-riders');

  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^minh_cb500/ })
    .click();
  await submitAlert(
    context,
    minh.id,
    createAlertRequest({ kind: 'crash', position: createPosition(740) }),
  );
  await phone
    .getText(translate('events.alerts.crash').replace('{{username}}', minh.username))
    .waitFor();
  await captureScreen(phone, 'live-ride-alert');

  await phone.tapButton(translate('events.live.recorder'));
  await captureScreen(phone, 'live-ride-recorder');
  await phone.setState({ isOnline: false });
  await phone.tapButton(new RegExp(`^${translate('events.live.sharing')}`));
  await captureScreen(phone, 'live-ride-offline');
  await setEventState(context, { eventId, userId: admin.id }, 'ended');
  await phone.setState({ isOnline: true });
  await captureScreen(phone, 'live-ride-ended');
});
