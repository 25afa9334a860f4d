import { randomUUID } from 'node:crypto';

import { createUser } from '../../dev/seed/factories/users';
import { test } from './fixtures';

function enqueueWrite(phone, type, payload) {
  return phone.page.evaluate(
    (entry) =>
      window.kelokPhone.runtime.session.store
        .getState()
        .accountRuntime.outbox.enqueue(entry, entry.resourceId, entry.payload),
    { type, payload, resourceId: randomUUID() },
  );
}

test('settings', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/settings');
  await captureScreen(phone, 'settings');
  await phone.getText(/\d+\.\d+\.\d+$/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-end');
  await phone.tapButton(translate('settings.signOut'));
  await captureScreen(phone, 'settings-sign-out');
  await phone.tapDialogButton(translate('common.cancel'));
  await phone.getByRole('radiogroup', translate('settings.theme')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-display');
  await phone.tapButton(new RegExp(`^${translate('settings.language')}`));
  await captureScreen(phone, 'settings-language');
  await phone.restartApp('/settings/licenses');
  await captureScreen(phone, 'settings-licenses');
});

test('security', async ({ openSeededPhone, captureScreen, captureQueryStates, translate }) => {
  const phone = await openSeededPhone('/settings/security');
  await captureScreen(phone, 'settings-security');
  await phone.tapButton(translate('settings.password.title'));
  await phone.getField(translate('settings.password.current')).fill('incorrect');
  await phone.getField(translate('auth.newPassword')).fill('a new password');
  await phone.tapButton(translate('common.save'));
  await captureScreen(phone, 'settings-password-incorrect');
  await captureQueryStates(phone, '/settings/security', 'settings-security');
});

test('help', async ({ openSeededPhone, captureScreen, translate }) => {
  const phone = await openSeededPhone('/settings/help');
  await captureScreen(phone, 'settings-help');
  await phone.tapButton(translate('support.answers.battery.question'));
  await captureScreen(phone, 'settings-help-answer');
  await phone.getButton(translate('support.contact')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-help-end');
  await phone.tapButton(translate('support.contact'));
  await captureScreen(phone, 'settings-help-form');
  await phone.setState({ isOnline: false });
  await phone.getField(translate('support.message')).fill('My recording stops after ten minutes.');
  await phone.tapButton(translate('common.send'));
  await captureScreen(phone, 'settings-help-queued');
});

test('data export', async ({
  openSeededPhone,
  server,
  captureScreen,
  captureQueryStates,
  translate,
}) => {
  const phone = await openSeededPhone('/settings/export');
  await captureScreen(phone, 'settings-export');
  await phone.tapButton(translate('settings.export.prepare'));
  await phone.getButton(translate('settings.export.download')).waitFor();
  await captureScreen(phone, 'settings-export-ready');
  await phone.setState({ isStorageFull: true });
  await phone.tapButton(translate('settings.export.download'));
  await captureScreen(phone, 'settings-export-storage-full');
  await phone.setState({ isStorageFull: false });
  await phone.page.route(`${server.url}/me/export/*`, () => undefined);
  await phone.tapButton(translate('common.retry'));
  await captureScreen(phone, 'settings-export-downloading');
  for (const state of ['preparing', 'failed']) {
    await server.context.db('data_exports').update({ state });
    await phone.restartApp('/settings/export');
    await captureScreen(phone, `settings-export-${state}`);
  }
  await captureQueryStates(phone, '/settings/export', 'settings-export');
});

test('account deletion', async ({ openPhone, server, captureScreen, translate }) => {
  const phone = await openPhone(await createUser(server.context), '/settings/delete-account');
  await captureScreen(phone, 'settings-deletion');
  await phone.tapButton(translate('settings.deletion.submit'));
  await captureScreen(phone, 'settings-deletion-confirmation');
  await phone.setState({ isOnline: false });
  await phone.tapDialogButton(translate('common.delete'));
  await captureScreen(phone, 'settings-deletion-offline');
  await phone.setState({ isOnline: true });
  await phone.tapButton(translate('settings.deletion.submit'));
  await phone.tapDialogButton(translate('common.delete'));
  await captureScreen(phone, 'settings-deletion-done');
});

test('outbox', async ({ openPhone, server, captureScreen, translate }) => {
  const phone = await openPhone(await createUser(server.context), '/settings/outbox');
  await captureScreen(phone, 'settings-outbox-empty');
  await enqueueWrite(phone, 'ride.update', {
    rideId: randomUUID(),
    fields: { title: 'Hai Van Pass' },
  });
  await phone.getText(translate('common.notSent')).waitFor();
  await phone.setState({ isOnline: false });
  await enqueueWrite(phone, 'support.createRequest', {
    message: 'My recording stops after ten minutes when the screen is off.',
  });
  await enqueueWrite(phone, 'notification.updatePreferences', { likes: false });
  await captureScreen(phone, 'settings-outbox');
});
