import { createUser } from '../../dev/seed/factories/users';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { test } from './fixtures';

test('welcome and sign-in', async ({ openPhone, captureScreen, translate }) => {
  const phone = await openPhone();
  async function chooseBirthDate(date) {
    await phone.tapButton(new RegExp(`^${translate('auth.welcome.birthDate')}`));
    await phone.getField(translate('auth.welcome.birthDate')).fill(date);
    await phone.tapButton(translate('common.done'));
  }

  await captureScreen(phone, 'auth-welcome');
  await chooseBirthDate('2020-01-01');
  for (const checkbox of await phone.page.getByRole('checkbox').all()) await checkbox.click();
  await captureScreen(phone, 'auth-welcome-underage');
  await chooseBirthDate('1990-01-01');
  await phone.tapButton(translate('common.continue'));
  await captureScreen(phone, 'auth-sign-in');

  await phone.tapButton(translate('auth.signUp.title'));
  await phone.getField(translate('auth.email')).fill('sari');
  await phone.tapButton(translate('auth.signUp.title'));
  await captureScreen(phone, 'auth-sign-up-invalid');
  await phone.getField(translate('auth.email')).fill('dewi@kelok.test');
  await phone.getField(translate('auth.password')).fill(TEST_PASSWORD);
  await phone.tapButton(translate('auth.signUp.title'));
  await captureScreen(phone, 'auth-verify-email');
  await phone.getField(translate('auth.code.label')).fill('4821');
  await phone.tapButton(translate('auth.code.verify'));
  await captureScreen(phone, 'auth-verify-email-invalid');
  await phone.restartApp('/sign-in');
  await captureScreen(phone, 'auth-sign-in-pending-code');

  await phone.restartApp('/forgot-password');
  await phone.setState({ isOnline: false });
  await phone.getField(translate('auth.email')).fill('sari@kelok.test');
  await phone.tapButton(translate('auth.reset.sendCode'));
  await captureScreen(phone, 'auth-forgot-password-offline');
  await phone.setState({ isOnline: true });
  await phone.tapButton(translate('common.retry'));
  await captureScreen(phone, 'auth-enter-code');

  await phone.restartApp('/legal/privacy');
  await captureScreen(phone, 'auth-legal');
  await phone.restartApp('/unknown');
  await captureScreen(phone, 'not-found');
});

test('profile setup', async ({ openPhone, server, captureScreen }) => {
  const phone = await openPhone(await createUser(server.context, { username: null }));
  await captureScreen(phone, 'auth-profile-setup');
});

test('platform sign-in', async ({ openPhone, server, captureScreen, translate }) => {
  const phone = await openPhone(await createUser(server.context));
  await phone.page.evaluate(() => window.kelokPhone.runtime.session.signOut());
  await phone.tapButton(translate('auth.platform.apple'));
  await captureScreen(phone, 'auth-platform-consent');

  await phone.tapButton(translate('common.cancel'));
  await phone.setState({ platformDialogOutcome: 'unavailable' });
  await phone.tapButton(translate('auth.platform.google'));
  await captureScreen(phone, 'auth-platform-unavailable');
});
