import { createUser } from '../../dev/seed/factories/users';
import { test } from './fixtures';

test('field, viewer and upload', async ({ server, openPhone, captureScreen, translate }) => {
  const phone = await openPhone(await createUser(server.context));
  await phone.setState({ isCameraDenied: true, pickedPhotoCount: 6 });
  await phone.restartApp('/compose');
  await phone.tapButton(translate('media.sources.library'));
  const thirdPhoto = phone.getButton(
    translate('media.photoPosition').replace('{{position}}', '3').replace('{{total}}', '5'),
  );
  await thirdPhoto.waitFor();
  await phone.getButton(translate('common.openSettings')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'photos-field');

  await thirdPhoto.click();
  await captureScreen(phone, 'photos-menu');
  await phone.tapButton(translate('media.viewPhoto'));
  await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(phone, 'photos-viewer');
  await phone.tapButton(translate('common.close'));

  let uploadCount = 0;
  await phone.page.route('**/media?*', (route) => ++uploadCount <= 2 && route.continue());
  await phone.tapButton(translate('feed.composer.submit'));
  await phone.getText(/[45]\d%/).waitFor();
  await captureScreen(phone, 'photos-uploading');
});

test('crop', async ({ server, openPhone, captureScreen, translate }) => {
  const phone = await openPhone(await createUser(server.context), '/settings/profile');
  await phone.tapButton(translate('profile.form.addPhoto'));
  await captureScreen(phone, 'photos-source');
  await phone.tapButton(translate('media.sources.camera'));
  await phone.tapButton(translate('media.crop.zoomIn'));
  await captureScreen(phone, 'photos-crop');
});
