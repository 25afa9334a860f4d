import { subHours } from 'date-fns';

import { createUser } from '../../dev/seed/factories/users';
import { test } from './fixtures';

test('the list', async ({ openSeededPhone, server, captureScreen, captureQueryStates }) => {
  const { db, clock } = server.context;
  // An earlier test of this worker can have opened the list, which marks it as read.
  await db('notifications')
    .where('createdAt', '>', subHours(clock.now(), 2))
    .update({ read: false });
  const phone = await openSeededPhone('/rides');
  await captureScreen(phone, 'notifications-bell');
  await phone.restartApp('/notifications');
  await captureScreen(phone, 'notifications');
  await captureQueryStates(phone, '/notifications', 'notifications');
});

test('with follow requests', async ({ openSeededPhone, captureScreen }) => {
  await captureScreen(
    await openSeededPhone('/notifications', 'sari_vespa'),
    'notifications-requests',
  );
});

test('with no permission', async ({ openPhone, server, captureScreen }) => {
  const phone = await openPhone(await createUser(server.context));
  await phone.setState({ notificationAccess: 'denied' });
  await phone.restartApp('/notifications');
  await captureScreen(phone, 'notifications-empty-denied');
});

test('the toggles', async ({ openPhone, server, captureScreen }) => {
  const phone = await openPhone(await createUser(server.context), '/settings/notifications');
  await phone.page.getByRole('switch').first().click();
  await captureScreen(phone, 'notifications-toggles');
});
