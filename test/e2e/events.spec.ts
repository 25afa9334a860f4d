import { addDays, format } from 'date-fns';

import { createPlannedEvent } from '../../dev/seed/factories/events';
import { createGroup } from '../../dev/seed/factories/groups';
import { createUser } from '../../dev/seed/factories/users';
import { expect, test } from './support/fixtures';

test('an admin plans a ride, which the group then lists', async ({ openPhone, server }) => {
  const admin = await createUser(server.context);
  const group = await createGroup(server.context, admin);
  const phone = await openPhone(admin, `/group/${group.id}`);
  await phone.getText(/^Events$/).click();

  await phone.tapButton('Plan an event');
  await phone.getField('Title').fill('Sunday loop');
  await phone.tapButton(/^Date/);
  await phone.page.locator('input[type=date]').fill(format(addDays(Date.now(), 3), 'yyyy-MM-dd'));
  await phone.tapButton('Done');
  await phone.tapButton(/^Meeting point/);
  await phone.tapButton('Use this spot');
  await phone.getField('Meeting details').fill('Dragon Bridge');
  await phone.tapButton('Publish');
  await phone.getButton('Start ride').waitFor();
  await phone.tapButton('Back');

  await expect(phone.getButton(/^Sunday loop, .*07:00.*1 rider, Going$/)).toBeVisible();
});

test("a participant sees an admin's edit at once", async ({ openPhone, server }) => {
  const [admin, rider] = [await createUser(server.context), await createUser(server.context)];
  const event = await createPlannedEvent(server.context, admin, { participants: [rider] });
  const riderPhone = await openPhone(rider, `/event/${event.id}`);
  const adminPhone = await openPhone(admin, `/event/${event.id}`);

  await adminPhone.tapButton('More actions');
  await adminPhone.tapButton('Edit event');
  await adminPhone.getField('Meeting details').fill('Lang Co market');
  await adminPhone.tapButton('Save');

  await expect(riderPhone.getText('Lang Co market')).toBeVisible();
});

test('a join made offline shows why it failed when the event was cancelled', async ({
  openPhone,
  server,
}) => {
  const [admin, rider] = [await createUser(server.context), await createUser(server.context)];
  const group = await createGroup(server.context, admin, { members: [rider] });
  const event = await createPlannedEvent(server.context, admin, { groupId: group.id });
  const riderPhone = await openPhone(rider, `/event/${event.id}`);
  await riderPhone.getButton('Join').waitFor();
  await riderPhone.setState({ isOnline: false });
  await riderPhone.tapButton('Join');
  const adminPhone = await openPhone(admin, `/event/${event.id}`);
  await adminPhone.tapButton('More actions');
  await adminPhone.tapButton('Cancel event');
  await adminPhone.tapDialogButton('Cancel event');
  await adminPhone.getText(/^Cancelled$/).waitFor();

  await riderPhone.setState({ isOnline: true });

  await expect(
    riderPhone.getText('This event has already started, ended or been cancelled.'),
  ).toBeVisible();
});

test('publishes a refused event once its admin edits it', async ({ openPhone, server }) => {
  const admin = await createUser(server.context);
  const group = await createGroup(server.context, admin);
  const setRole = (role) =>
    server.context.db('group_members').where({ userId: admin.id }).update({ role });
  const phone = await openPhone(admin, `/event/new?groupId=${group.id}&groupName=Club`);
  await setRole('member');
  await phone.getField('Title').fill('Sunday loop');
  await phone.tapButton(/^Meeting point/);
  await phone.tapButton('Use this spot');
  await phone.getField('Meeting details').fill('Dragon Bridge');
  await phone.tapButton('Publish');
  await phone.getButton('Discard').waitFor();
  await setRole('admin');

  await phone.tapButton('More actions');
  await phone.tapButton('Edit event');
  await phone.getField('Title').fill('Monday loop');
  await phone.tapButton('Save');

  await expect
    .poll(() => server.context.db('events').where({ groupId: group.id }).pluck('title'))
    .toEqual(['Monday loop']);
});
