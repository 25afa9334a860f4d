import { alertEndpoints, emergencyContactEndpoints } from '@kelok/core';

import { createEmergencyContact } from '../../dev/seed/factories/safety';
import { createUser } from '../../dev/seed/factories/users';
import { test as base, expect } from './support/fixtures';
import { getSafetyOutputs, holdButton, simulateCrash } from './support/safetyActions';

const ALERT_TEXT = expect.stringMatching(
  /^\[Emergency] rider_\w+ may need help\. Location: https:\/\/maps\.google\.com\/\?q=16\.06780,108\.22080\. Time: .+\(UTC\+7\)\.$/,
);

const test = base.extend({
  /** A rider with one emergency contact, Mali. */
  rider: async ({ server, openPhone }, provide) => {
    const user = await createUser(server.context);
    const contact = await createEmergencyContact(server.context, user);
    await provide({
      user,
      contact,
      phone: await openPhone(user, '/recorder'),
      listTexts: () => server.fakes.sms.listTexts(contact.phoneE164),
      getAlertState: async () =>
        (await server.callApi(user, alertEndpoints.list)).body.items[0]?.state,
    });
    server.fakes.sms.mode = 'up';
    server.context.logger.level = server.context.config.LOG_LEVEL;
  },
});

async function startCountdown({ phone, getAlertState }) {
  await phone.tapButton('Start');
  await expect(phone.getButton('Crash detection on')).toBeVisible();
  await simulateCrash(phone);
  await expect.poll(getAlertState).toBe('counting');
  await phone.waitForFile('alerts.json', 'counting');
}

test('acceptance 4: cancelling the crash countdown sends no text', async ({ rider }) => {
  const { phone, getAlertState, listTexts } = rider;
  await startCountdown(rider);
  await expect(phone.getByRole('timer', /^1[012]\d seconds$/)).toBeVisible();

  await phone.tapButton('I’m OK, cancel');

  await expect.poll(getAlertState).toBe('cancelled');
  expect(listTexts()).toEqual([]);
});

test('acceptance 5: at zero the contact gets a map link', async ({ rider }) => {
  await startCountdown(rider);

  await rider.phone.advanceTime(120_000);

  await expect(rider.phone.getText('Contacts alerted')).toBeVisible();
  expect(rider.listTexts()).toEqual([ALERT_TEXT]);
  expect(await rider.getAlertState()).toBe('sent');
});

test('acceptance 6: holding SOS with no contacts prompts for one', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await createUser(server.context));
  await phone.tapButton('SOS');

  await holdButton(phone, 'Send SOS', phone.getByRole('alertdialog', 'Who should we text?'));
  await phone.tapDialogButton('Add a contact');

  await expect(phone.getField('Mobile number')).toBeVisible();
});

test('a locked phone sends the alert while its timers are held', async ({ rider }) => {
  await startCountdown(rider);

  await rider.phone.setState({ isForeground: false, hasGpsSignal: false });
  await rider.phone.advanceTime(120_000);

  await expect.poll(rider.listTexts).toEqual([ALERT_TEXT]);
});

test('the server sends the alert when the phone is gone', async ({ rider, server }) => {
  await startCountdown(rider);

  await rider.phone.page.close();
  server.fakes.clock.advanceTime(130_000);

  await expect.poll(rider.listTexts).toEqual([ALERT_TEXT]);
});

test('a cancel at 119 s is in time', async ({ rider, server }) => {
  await startCountdown(rider);
  const { body } = await server.callApi(rider.user, alertEndpoints.list);
  server.fakes.clock.setTime(body.items[0].createdAt);
  server.fakes.clock.advanceTime(119_000);

  // One step in the page, so that the last second cannot pass between the jump and the tap.
  await rider.phone.getButton('I’m OK, cancel').evaluate((button) => {
    const { services, runtime } = window.kelokPhone;
    const [alert] = runtime.session.store.getState().accountRuntime.safety.alerts.listAlerts();
    services.clock.advanceTime(alert.createdAtMs + 119_000 - services.clock.now());
    button.click();
  });

  await expect.poll(rider.getAlertState).toBe('cancelled');
});

test('with the gateway down, the composer opens with the alert text', async ({ rider, server }) => {
  const { phone, contact, getAlertState } = rider;
  server.fakes.sms.mode = 'down';
  server.context.logger.level = 'silent';
  await phone.tapButton('SOS');
  await holdButton(phone, 'Send SOS', phone.getText('Not sent yet'));

  await phone.advanceTime(60_000);
  await phone.tapButton('Text Mali');

  await expect
    .poll(() => getSafetyOutputs(phone))
    .toMatchObject({ composedSms: { to: contact.phoneE164, text: ALERT_TEXT } });
  expect(await getAlertState()).toBe('failed');
});

test('after a 401 the countdown leads to the composer', async ({ rider, server }) => {
  await startCountdown(rider);
  await server.context.db('sessions').where({ userId: rider.user.id }).delete();
  await rider.phone.restartApp();

  await rider.phone.tapButton('Send alert now');

  await expect(rider.phone.getButton('Text Mali')).toBeVisible();
});

test('"I’m OK now" tells the contact that the rider is fine', async ({ rider }) => {
  await startCountdown(rider);
  await rider.phone.tapButton('Send alert now');
  await rider.phone.getText('Contacts alerted').waitFor();

  await rider.phone.tapButton('I’m OK now');
  await rider.phone.tapButton('Yes, end the alert');

  await expect.poll(rider.listTexts).toEqual([ALERT_TEXT, expect.stringContaining('is OK')]);
});

test('test mode previews the text and reaches no contact', async ({ rider }) => {
  const { phone, getAlertState, listTexts } = rider;
  await phone.tapButton('SOS');
  await phone.getByRole('switch', 'Test mode').click();

  await holdButton(phone, 'Test SOS', phone.getText(/^\[TEST] rider_/));

  await expect.poll(getAlertState).toBe('cancelled');
  expect(listTexts()).toEqual([]);
});

test('the icon shortcut sends a real SOS from a screen in test mode', async ({ rider }) => {
  await rider.phone.tapButton('SOS');
  await rider.phone.getByRole('switch', 'Test mode').click();

  await rider.phone.setState({ isSosShortcutPending: true });

  await expect.poll(rider.listTexts).toEqual([ALERT_TEXT]);
});

test('the icon shortcut sends an SOS from a cold start', async ({ rider }) => {
  await rider.phone.page.addInitScript(() => {
    const stored = JSON.parse(localStorage.getItem('fake-phone'));
    stored.state.isSosShortcutPending = true;
    localStorage.setItem('fake-phone', JSON.stringify(stored));
  });

  await rider.phone.restartApp();

  await expect.poll(rider.listTexts).toEqual([ALERT_TEXT]);
});

test('imports the chosen number of an address book entry', async ({ server, openPhone }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, '/safety');

  await phone.tapButton('Add a contact');
  await phone.tapButton('Choose from phone contacts');
  await phone.tapButton('+62 0812 3456 7890');
  await phone.tapButton('Save');

  await expect(phone.getButton(/^Dewi Lestari/)).toBeVisible();
  await expect
    .poll(async () => (await server.callApi(user, emergencyContactEndpoints.list)).body.items)
    .toMatchObject([{ name: 'Dewi Lestari', phoneE164: '+6281234567890' }]);
});
