import { createEmergencyContact } from '../../dev/seed/factories/safety';
import { createUser } from '../../dev/seed/factories/users';
import { holdButton, simulateCrash } from '../e2e/support/safetyActions';
import { test } from './fixtures';

test('contacts and history', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/safety');
  await captureScreen(phone, 'safety');
  await phone.tapButton(translate('safety.history.title'));
  await captureScreen(phone, 'safety-history');
  await phone.tapButton(translate('common.back'));
  await phone.tapButton(
    translate('safety.rehearsal.start') + ', ' + translate('safety.rehearsal.hint'),
  );
  await captureScreen(phone, 'safety-rehearsal');
  await phone.tapButton(translate('safety.countdown.sendNow'));
  await captureScreen(phone, 'safety-rehearsal-end');
  await phone.tapButton(translate('common.done'));
  await phone.tapButton(/^Aina/);
  await captureScreen(phone, 'safety-contact-edit');
  await phone.tapButton(translate('common.back'));
  await phone.tapButton(translate('safety.contacts.add'));
  await phone.tapButton(translate('safety.form.import'));
  await captureScreen(phone, 'safety-contact-import');
  await phone.tapButton(/^\+62 857/);
  await phone.setState({ isAddressBookDenied: true });
  await phone.tapButton(translate('safety.form.import'));
  await phone.getField(translate('safety.form.phone')).fill('0812');
  await phone.tapButton(translate('common.save'));
  await captureScreen(phone, 'safety-contact-invalid');
});

test('empty and failed states', async ({
  openPhone,
  server,
  captureScreen,
  captureQueryStates,
}) => {
  const phone = await openPhone(await createUser(server.context), '/safety/history');
  await captureScreen(phone, 'safety-history-empty');
  await phone.setState({ locationAccess: 'denied', notificationAccess: 'denied' });
  await phone.restartApp('/safety');
  await captureScreen(phone, 'safety-empty');
  await phone.restartApp('/sos');
  await captureScreen(phone, 'safety-sos-unready');
  await captureQueryStates(phone, '/safety', 'safety');
});

test('SOS', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/rides');
  await phone.tapButton('SOS');
  await captureScreen(phone, 'safety-sos');
  await phone.getByRole('switch', translate('safety.sos.testMode')).click();
  await captureScreen(phone, 'safety-sos-test-mode');
  await holdButton(
    phone,
    translate('safety.sos.sendTest'),
    phone.getText(translate('safety.test.nothingSent')),
  );
  await captureScreen(phone, 'safety-sos-test');
  await phone.setState({ isSosShortcutPending: true, isOnline: false });
  await captureScreen(phone, 'safety-sos-shortcut');
  await phone.getButton(translate('safety.resolve')).waitFor();
  await captureScreen(phone, 'safety-alert-offline');
  await phone.tapButton(translate('safety.resolve'));
  await captureScreen(phone, 'safety-alert-confirm');
  await phone.tapButton(translate('safety.resolveConfirm'));
  await captureScreen(phone, 'safety-cancel-unconfirmed');
});

test('crash', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/recorder');
  await phone.tapButton(translate('recorder.commands.start'));
  await captureScreen(phone, 'safety-recorder');
  await simulateCrash(phone);
  await phone.advanceTime(25_000);
  await captureScreen(phone, 'safety-countdown');
  await phone.tapButton(translate('safety.countdown.sendNow'));
  await phone.getText(translate('safety.status.sent.title')).waitFor();
  await captureScreen(phone, 'safety-alert-sent');
  await phone.tapButton(translate('safety.resolve'));
  await phone.tapButton(translate('safety.resolveConfirm'));
  await captureScreen(phone, 'safety-alert-resolved');
});

test('crash with no signal', async ({ server, openPhone, captureScreen, translate }) => {
  const user = await createUser(server.context);
  await createEmergencyContact(server.context, user);
  const phone = await openPhone(user, '/recorder');
  await phone.tapButton(translate('recorder.commands.start'));
  await phone.getButton(translate('safety.detection.sampling')).waitFor();
  await phone.setState({ isOnline: false });
  await simulateCrash(phone);
  await phone.tapButton(translate('safety.countdown.sendNow'));
  await captureScreen(phone, 'safety-crash-offline');
  await phone.tapButton(translate('safety.hideAlert'));
  await phone.tapButton('SOS');
  await captureScreen(phone, 'safety-sos-open-alert');
});
