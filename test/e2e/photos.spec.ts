import { createUser } from '../../dev/seed/factories/users';
import { expect, test } from './support/fixtures';

function readImageSource(locator) {
  return locator.locator('img').last().getAttribute('src');
}

async function openComposerWithPhotos({ server, openPhone }, pickedPhotoCount) {
  const phone = await openPhone(await createUser(server.context), '/compose');
  await phone.setState({ pickedPhotoCount });
  await phone.tapButton('Gallery');
  return phone;
}

test('a photo can be moved to the front', async ({ server, openPhone }) => {
  const phone = await openComposerWithPhotos({ server, openPhone }, 3);
  const thirdSource = await readImageSource(phone.getButton('Photo 3 of 3'));

  await phone.tapButton('Photo 3 of 3');
  await phone.tapButton('Make it the cover');

  expect(await readImageSource(phone.getButton('Photo 1 of 3'))).toBe(thirdSource);
});

test('keeps five photos when the picker returns six', async ({ server, openPhone }) => {
  const phone = await openComposerWithPhotos({ server, openPhone }, 6);

  await expect(phone.getButton('Photo 5 of 5')).toBeVisible();
  await expect(phone.getText('You can add up to 5 photos.')).toBeVisible();
});

test('a denied camera disables only its own button', async ({ server, openPhone }) => {
  const phone = await openPhone(await createUser(server.context));
  await phone.setState({ isCameraDenied: true });

  await phone.restartApp('/compose');

  await expect(phone.getButton('Camera')).toBeDisabled();
  await expect(phone.getButton('Gallery')).toBeEnabled();
});

test('a double tap zooms the viewer', async ({ server, openPhone }) => {
  const phone = await openComposerWithPhotos({ server, openPhone }, 2);
  await phone.tapButton('Photo 2 of 2');
  await phone.tapButton('View photo');
  const photo = phone.getByRole('img', 'Photo 2 of 2');

  await photo.locator('..').dblclick();

  await expect.poll(async () => (await photo.boundingBox()).width).toBe(390 * 2.5);
});

test('the crop keeps the part that the rider dragged into the frame', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await createUser(server.context), '/settings/profile');
  await phone.tapButton('Add a photo');
  await phone.tapButton('Gallery');
  await phone.getByRole('img', 'Crop area').hover();

  await phone.page.mouse.down();
  await phone.page.mouse.move(0, 400, { steps: 8 });
  await phone.page.mouse.up();
  await phone.tapButton('Use photo');

  await expect(phone.getButton('Change photo')).toBeVisible();
  expect(await phone.page.evaluate(() => window.kelokPhone.services.photos.lastCrop)).toEqual({
    originX: 300,
    originY: 0,
    width: 900,
    height: 900,
  });
});

for (const [path, fieldLabel, submitLabel] of [
  ['/garage/new', 'Make', 'Save'],
  ['/compose', 'Your post', 'Post'],
]) {
  test(`${submitLabel} is disabled while a photo is being resized`, async ({
    server,
    openPhone,
  }) => {
    const phone = await openPhone(await createUser(server.context), path);
    await phone.getField(fieldLabel).fill('Vespa');
    await expect(phone.getButton(submitLabel)).toBeEnabled();
    await phone.page.evaluate(() => {
      window.kelokPhone.services.photos.renderJpeg = () => new Promise(() => undefined);
    });

    await phone.tapButton('Gallery');

    await expect(phone.getButton(submitLabel)).toBeDisabled();
  });
}
