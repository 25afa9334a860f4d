import { expect, test } from '@jest/globals';

import { createSignedInPhone } from '../../../test/TestPhone';
import { ListingDraftFile } from '../ListingDraftFile';

const DRAFT = {
  photos: [],
  title: 'Helmet',
  description: '',
  category: 'gear',
  condition: 'used',
  currency: 'VND',
  priceText: '',
  position: null,
  placeName: 'Da Nang',
};

function openDraftFile(phone) {
  return new ListingDraftFile(phone.accountRuntime.files);
}

test('restores an incomplete draft after a restart', async () => {
  const phone = await createSignedInPhone();
  await openDraftFile(phone).write(DRAFT);

  await phone.restartApp();

  expect(await openDraftFile(phone).read()).toEqual(DRAFT);
});

test('deletes the draft when the form is emptied', async () => {
  const draftFile = openDraftFile(await createSignedInPhone());
  await draftFile.write(DRAFT);

  await draftFile.write({ ...DRAFT, title: '' });

  expect(await draftFile.read()).toBeNull();
});

test('omits a photo whose file no longer exists', async () => {
  const phone = await createSignedInPhone();
  const photos = ['a', 'b'].map((id) => ({ id, path: `photos/${id}.jpg`, width: 4, height: 3 }));
  await phone.accountRuntime.files.writeText(photos[1].path, 'jpeg');
  await openDraftFile(phone).write({ ...DRAFT, photos });

  const draft = await openDraftFile(phone).read();

  expect(draft.photos).toEqual([photos[1]]);
});
