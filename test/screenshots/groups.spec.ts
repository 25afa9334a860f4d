import { randomUUID } from 'node:crypto';

import { createGroup } from '../../dev/seed/factories/groups';
import { createUser } from '../../dev/seed/factories/users';
import { test } from './fixtures';

function findGroup({ context }, name) {
  return context.db('groups').where({ name }).first();
}

test('group lists', async ({ openSeededPhone, server, captureScreen, translate }) => {
  const phone = await openSeededPhone('/groups');
  await captureScreen(phone, 'groups');
  await phone.getByRole('radio', translate('groups.views.discover')).click();
  await captureScreen(phone, 'groups-discover');
  const searchField = phone.getByRole('searchbox', translate('groups.search.field'));
  await searchField.fill('zzz');
  await phone.getText(translate('groups.search.emptyTitle')).waitFor();
  await captureScreen(phone, 'groups-no-match');
  await searchField.fill('ri');
  await phone.getButton(/^Da Nang Riders/).waitFor();
  await captureScreen(phone, 'groups-search');
  await phone.tapButton(/^Marilaque/);
  await captureScreen(phone, 'group-visitor');
  await phone.restartApp('/notifications');
  await captureScreen(phone, 'group-notifications');
  await phone.restartApp(`/rider/${(await findGroup(server, 'Da Nang Riders')).ownerId}`);
  await phone.getByRole('radio', translate('profile.tabs.groups.title')).click();
  await captureScreen(phone, 'group-profile-tab');
  await phone.restartApp('/compose');
  await phone.tapButton(new RegExp(`^${translate('groups.picker.label')}`));
  await captureScreen(phone, 'group-picker');
});

test('group detail', async ({ openSeededPhone, server, captureScreen, translate }) => {
  const phone = await openSeededPhone(`/group/${(await findGroup(server, 'Da Nang Riders')).id}`);
  for (const tabName of ['posts', 'photos', 'events', 'members']) {
    await phone.getByRole('radio', translate(`groups.tabs.${tabName}`)).click();
    await captureScreen(phone, `group-${tabName}`);
  }
  await phone.tapButton(translate('chat.chat'));
  await captureScreen(phone, 'group-chat');
});

test('group administration', async ({ openSeededPhone, server, captureScreen, translate }) => {
  const path = `/group/${(await findGroup(server, 'Sunday Coffee Crew')).id}`;
  const phone = await openSeededPhone(path);
  await captureScreen(phone, 'group-admin');
  await phone.tapButton(translate('common.moreActions'));
  await captureScreen(phone, 'group-menu');
  for (const name of ['invite', 'requests', 'edit', 'compose']) {
    await phone.restartApp(`${path}/${name}`);
    await captureScreen(phone, `group-${name}`);
  }
});

test('member administration', async ({ openSeededPhone, server, captureScreen, translate }) => {
  const path = `/group/${(await findGroup(server, 'Sunday Coffee Crew')).id}`;
  const phone = await openSeededPhone(path);
  await phone.getByRole('radio', translate('groups.tabs.members')).click();
  await phone.tapButton(translate('groups.members.manage').replace('{{username}}', 'linh_danang'));
  await captureScreen(phone, 'group-member-menu');
  await phone.restartApp(`${path}/requests`);
  await phone.getByRole('radio', translate('groups.requests.tabs.removed')).click();
  await captureScreen(phone, 'group-requests-empty');
});

test('pending invitation', async ({ openSeededPhone, server, captureScreen, translate }) => {
  const { id } = await findGroup(server, 'ก๊วนขึ้นดอยเชียงใหม่');
  const phone = await openSeededPhone(`/group/${id}`);
  await phone.getButton(translate('common.accept')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'group-invited');
  const adminPhone = await openSeededPhone(`/group/${id}/requests`, 'ploy_cnx');
  await adminPhone.getByRole('radio', translate('groups.requests.tabs.invited')).click();
  await captureScreen(adminPhone, 'group-requests-invited');
});

test('reported group', async ({ openSeededPhone, server, captureScreen, translate }) => {
  const { id } = await findGroup(server, 'Sunday Coffee Crew');
  const setHidden = (hidden) => server.context.db('groups').where({ id }).update({ hidden });
  const phone = await openSeededPhone(`/group/${id}`, 'jun_rizal');
  await phone.tapButton(translate('common.moreActions'));
  await phone.tapButton(translate('reports.action'));
  await phone.getText(translate('reports.titles.group')).waitFor();
  await captureScreen(phone, 'group-report');
  await setHidden(true);
  await captureScreen(await openSeededPhone(`/group/${id}`), 'group-hidden');
  await setHidden(false);
});

test('joining a group', async ({ openSeededPhone, server, captureScreen, translate }) => {
  const group = await findGroup(server, 'Sunday Coffee Crew');
  const phone = await openSeededPhone(`/group/${group.id}`, 'jun_rizal');
  await captureScreen(phone, 'group-private');
  await phone.tapButton(translate('groups.code.enter'));
  await phone.getField(translate('groups.code.label')).fill('KMNP-3479');
  await phone.tapButton(translate('groups.join'));
  await captureScreen(phone, 'group-code');
  await phone.restartApp(`/invite/${group.inviteCode}`);
  await phone.getButton(translate('groups.join')).waitFor();
  await captureScreen(phone, 'group-link');
  await phone.restartApp('/invite/KMNP3479');
  await captureScreen(phone, 'group-link-expired');
  await phone.page.goto(`${server.url}/invite/${group.inviteCode}`);
  await captureScreen(phone, 'group-link-page');
});

test('group states', async ({
  openPhone,
  server,
  captureScreen,
  captureQueryStates,
  translate,
}) => {
  const rider = await createUser(server.context);
  const phone = await openPhone(rider, '/groups');
  await captureScreen(phone, 'groups-empty');
  await phone.restartApp(`/group/${randomUUID()}`);
  await captureScreen(phone, 'group-unavailable');
  const group = await createGroup(server.context, rider);
  await captureQueryStates(phone, `/group/${group.id}`, 'group');

  await phone.restartApp('/group/new');
  await phone
    .getField(translate('groups.form.name'))
    .fill('Komunitas Penunggang Motor Tua Sumatera Barat Raya');
  await captureScreen(phone, 'group-new');
  await phone.setState({ isOnline: false });
  await phone.tapButton(translate('groups.form.create'));
  await captureScreen(phone, 'group-unsent');
});
