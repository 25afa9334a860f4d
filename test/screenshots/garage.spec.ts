import { createMotorcycle, createReminder } from '../../dev/seed/factories/motorcycles';
import { createUser } from '../../dev/seed/factories/users';
import { test } from './fixtures';

test('service log', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/garage');
  await captureScreen(phone, 'garage');
  await phone.tapButton(/Kawasaki/);
  await captureScreen(phone, 'garage-motorcycle');
  await phone.tapButton(translate('garage.correctOdometer'));
  await captureScreen(phone, 'garage-odometer');
  await phone.tapButton(translate('common.close'));
  await phone.tapButton(translate('garage.reminder.add'));
  await captureScreen(phone, 'garage-reminder');
  await phone.tapButton(translate('common.back'));
  await phone.tapButton(translate('garage.entry.add'));
  await captureScreen(phone, 'garage-entry');
  await phone.tapButton(translate('common.back'));
  for (const action of ['edit', 'sell']) {
    await phone.tapButton(translate('common.moreActions'));
    await phone.tapButton(translate(`garage.${action}`));
    await captureScreen(phone, `garage-${action}`);
    await phone.tapButton(translate('common.back'));
  }
  await phone.getButton(translate('garage.entry.add')).hover();
  await phone.page.mouse.wheel(0, 900);
  await captureScreen(phone, 'garage-log');
});

test('motorcycle of a ride', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/rides');
  await phone.tapButton(/^Hai Van Pass/);
  await phone.tapButton(translate('common.moreActions'));
  await phone.tapButton(translate('rides.edit'));
  await phone.tapButton(/Kawasaki/);
  await captureScreen(phone, 'garage-picker');
});

test('due reminder', async ({ openPhone, server, captureScreen, translate }) => {
  const user = await createUser(server.context);
  await createReminder(
    server.context,
    await createMotorcycle(server.context, user, { odometerReadingKm: 3100 }),
  );
  const phone = await openPhone(user, '/garage');
  await captureScreen(phone, 'garage-due');
  await phone.tapButton(/Honda/);
  await captureScreen(phone, 'garage-motorcycle-due');
  await phone.tapButton(translate('common.moreActions'));
  await captureScreen(phone, 'garage-menu');
  await phone.restartApp(`/rider/${user.id}`);
  await captureScreen(phone, 'garage-profile-due');
});

test('garage states', async ({
  openPhone,
  server,
  captureScreen,
  captureQueryStates,
  translate,
}) => {
  const phone = await openPhone(await createUser(server.context), '/garage');
  await captureScreen(phone, 'garage-empty');
  await phone.tapButton(translate('garage.add'));
  await phone.tapButton(translate('common.save'));
  await captureScreen(phone, 'garage-form-errors');
  await captureQueryStates(phone, '/garage', 'garage');
});
