import { createEmergencyContact } from '../../dev/seed/factories/safety';
import { createUser } from '../../dev/seed/factories/users';
import { findTrackedRide } from '../../server/src/features/checkIn/trackedRideQueries';
import { test as base, expect } from './support/fixtures';
import { getSafetyOutputs } from './support/safetyActions';

const TWO_HOURS_MS = 2 * 3_600_000;
const OVERDUE_TEXT = expect.stringMatching(
  /is overdue.+maps\.google\.com\/\?q=16\.06780,108\.22080 \(last known, 2 h old\)/,
);

const test = base.extend({
  /** A rider with two emergency contacts, who is recording a ride. */
  rider: async ({ server, openPhone }, provide) => {
    const { context, fakes } = server;
    const user = await createUser(context);
    const contacts = [
      await createEmergencyContact(context, user),
      await createEmergencyContact(context, user, { name: 'Somchai' }),
    ];
    const phone = await openPhone(user, '/recorder');
    await phone.tapButton('Start');
    await provide({
      user,
      phone,
      listTexts: () => contacts.map(({ phoneE164 }) => fakes.sms.listTexts(phoneE164)),
      getTrailLength: async () => (await findTrackedRide(context.db, user.id))?.trail.length ?? 0,
    });
  },
});

async function armCheckIn({ phone, getTrailLength }) {
  await phone.tapButton('Check-in: Off');
  await phone.tapButton('Turn on check-in');
  await expect(phone.getByRole('heading', 'Check-in is on')).toBeVisible();
  await expect.poll(getTrailLength).toBe(1);
}

test('a phone that goes silent leads to one alert per contact', async ({ server, rider }) => {
  await armCheckIn(rider);

  await rider.phone.page.close();
  server.fakes.clock.advanceTime(TWO_HOURS_MS);

  await expect.poll(rider.listTexts).toEqual([[OVERDUE_TEXT], [OVERDUE_TEXT]]);
});

test('an arrival after Stop leads to no alert', async ({ server, rider }) => {
  const { user, phone, listTexts } = rider;
  await armCheckIn(rider);
  await phone.tapButton('Back');

  await phone.tapButton('Stop');
  await phone.tapButton('I’ve arrived');
  await expect(phone.getText('Your check-in has ended.')).toBeVisible();
  server.fakes.clock.advanceTime(TWO_HOURS_MS);

  expect(await server.context.db('safety_alerts').where({ userId: user.id })).toEqual([]);
  expect(listTexts()).toEqual([[], []]);
});

test('an arrival with no signal is unconfirmed and offers the composer', async ({ rider }) => {
  const { phone } = rider;
  await armCheckIn(rider);
  await phone.setState({ isOnline: false });

  await phone.tapButton('I’ve arrived');
  await phone.tapButton('Text Mali');

  await expect(phone.getByRole('heading', 'Answer not confirmed')).toBeVisible();
  expect((await getSafetyOutputs(phone)).composedSms.text).toContain('is OK');
});

test('sign-out ends an armed check-in', async ({ server, rider }) => {
  const { user, phone } = rider;
  await armCheckIn(rider);
  await phone.restartApp('/settings');

  await phone.tapButton('Sign out');
  await phone.tapDialogButton('Sign out');

  await expect
    .poll(() => server.context.db('check_ins').where({ userId: user.id }).pluck('state'))
    .toEqual(['cancelled']);
});

test('a revoked link shows nothing', async ({ rider, page }) => {
  const { user, phone, getTrailLength } = rider;
  await phone.tapButton('Live link: Off');
  await phone.tapButton('Share link');
  await expect.poll(getTrailLength).toBe(1);
  const sharedText = await phone.page.evaluate(
    () => window.kelokPhone.services.shareSheet.store.getState().items[0].content.text,
  );
  await page.goto(sharedText.split('\n').at(-1));
  await expect(page.locator('body')).toContainText(user.username);

  await phone.tapButton('Turn off');
  await expect(phone.getByRole('heading', 'Let family follow')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading')).toHaveText('This link has ended');
  expect(await page.content()).not.toContain(user.username);
});
