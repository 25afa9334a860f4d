import { randomUUID } from 'node:crypto';

import { createUser } from '../../dev/seed/factories/users';
import { expect, test } from './support/fixtures';
import { fillCredentials, fillWelcome } from './support/onboardingActions';

async function openSignIn(openPhone) {
  const phone = await openPhone();
  await fillWelcome(phone);
  await phone.tapButton('Continue');
  return phone;
}

async function fillMailedCode(phone, { fakes }, email) {
  await expect.poll(() => fakes.smtp.listMessages(email)).toHaveLength(1);
  await phone
    .getField('6-digit code')
    .fill(fakes.smtp.listMessages(email)[0].text.match(/\d{6}/)[0]);
}

async function startSignUp(openPhone) {
  const email = `${randomUUID()}@kelok.test`;
  const phone = await openSignIn(openPhone);
  await phone.tapButton('Create account');
  await fillCredentials(phone, email);
  await phone.tapButton('Create account');
  await expect(phone.getField('6-digit code')).toBeVisible();
  return { phone, email };
}

test('acceptance 1: a 17-year-old is blocked with an age message', async ({ openPhone }) => {
  const phone = await openPhone();

  await fillWelcome(phone, 17);

  await expect(phone.getText('You must be 18 or older to join Kelok.')).toBeVisible();
  await expect(phone.getButton('Continue')).toBeDisabled();
});

test('Continue requires all three documents', async ({ openPhone }) => {
  const phone = await openPhone();
  await fillWelcome(phone);

  await phone.getByRole('checkbox', 'Privacy Policy').click();

  await expect(phone.getButton('Continue')).toBeDisabled();
});

test('a legal document opens from Welcome', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.getByRole('link', 'Read: Privacy Policy').click();

  await expect(phone.getByRole('heading', 'Your location')).toBeVisible();
});

test('the chosen language survives a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButton('Language: English');
  await phone.getByRole('radio', 'ไทย').click();

  await phone.restartApp();

  await expect(phone.getButton('ดำเนินการต่อ')).toBeVisible();
});

test('a new rider signs up, sets a profile and reaches the tabs', async ({ openPhone, server }) => {
  const { phone, email } = await startSignUp(openPhone);

  await fillMailedCode(phone, server, email);
  await phone.tapButton('Verify');
  await phone.getField('Username').fill(`Sari_${email.slice(0, 8)}`);
  await phone.tapButton('Let’s ride');

  await expect(phone.getByRole('tab', 'Rides')).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`a new rider continues with ${provider} to Profile setup`, async ({ openPhone }) => {
    const phone = await openSignIn(openPhone);
    await phone.setState({ platformEmail: `${randomUUID()}@kelok.test` });

    await phone.tapButton(`Continue with ${provider}`);

    await expect(phone.getField('Username')).toBeVisible();
  });
}

test('a second rider on a phone gives consent before an Apple account is created', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(await createUser(server.context), '/settings');
  await phone.tapButton('Sign out');
  await phone.tapDialogButton('Sign out');
  await phone.setState({ platformEmail: `${randomUUID()}@kelok.test` });

  await phone.tapButton('Continue with Apple');
  await fillWelcome(phone);
  await phone.tapButton('Continue');

  await expect(phone.getField('Username')).toBeVisible();
});

test('a sign-up continues after the app was killed', async ({ openPhone, server }) => {
  const { phone, email } = await startSignUp(openPhone);

  await phone.restartApp();
  await phone.tapButton('Enter the code');
  await fillMailedCode(phone, server, email);
  await phone.tapButton('Verify');

  await expect(phone.getField('Username')).toBeVisible();
});

test('sign-in keeps its input and offers Retry when the server is unreachable', async ({
  openPhone,
  server,
}) => {
  const user = await createUser(server.context);
  const phone = await openSignIn(openPhone);
  await phone.setState({ isOnline: false });
  await fillCredentials(phone, user.email);
  await phone.tapButton('Sign in');
  await expect(phone.getText('We can’t reach Kelok')).toBeVisible();

  await phone.setState({ isOnline: true });
  await phone.tapButton('Retry');

  await expect(phone.getByRole('tab', 'Rides')).toBeVisible();
});

test('a rider resets a forgotten password', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const phone = await openSignIn(openPhone);

  await phone.tapButton('Forgot your password?');
  await phone.getField('E-mail').fill(user.email);
  await phone.tapButton('Send code');
  await fillMailedCode(phone, server, user.email);
  await phone.getField('New password').fill('a new password');
  await phone.tapButton('Save and sign in');

  await expect(phone.getByRole('tab', 'Rides')).toBeVisible();
});

test('sign-out returns to Sign-in and revokes the session', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, '/settings');

  await phone.tapButton('Sign out');
  await phone.tapDialogButton('Sign out');

  await expect(phone.getField('Password')).toBeVisible();
  await expect
    .poll(async () => server.context.db('sessions').where({ userId: user.id }))
    .toEqual([]);
});

test('a banned rider who continues with Google gets the support address', async ({
  openPhone,
  server,
}) => {
  const { email } = await createUser(server.context, { status: 'banned' });
  const phone = await openSignIn(openPhone);
  await phone.setState({ platformEmail: email });

  await phone.tapButton('Continue with Google');

  await expect(phone.getText(server.context.config.SUPPORT_EMAIL)).toBeVisible();
});
