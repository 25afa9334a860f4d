import { expect, test } from 'vitest';

import { createPlainImage } from '../../../../../dev/seed/factories/photos';
import { processUpload } from '../processImage';

test('starts no upload before the previous one is encoded', async () => {
  const images = [
    await createPlainImage(1600, 1200).jpeg().toBuffer(),
    await createPlainImage(8, 8).jpeg().toBuffer(),
  ];

  const firstResult = await Promise.race(images.map(processUpload));

  expect(firstResult.width).toBe(1600);
});
