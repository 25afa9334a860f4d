import { createUser } from '../../dev/seed/factories/users';
import { test } from './fixtures';

test('the list', async ({ openSeededPhone, captureScreen, captureQueryStates }) => {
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
