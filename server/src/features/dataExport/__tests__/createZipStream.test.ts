import { expect, test } from 'vitest';

import { createZipStream } from '../createZipStream';

test('reads entries on demand, and closes their iterator when the reader stops', async () => {
  let entryCount = 0;
  let isClosed = false;
  async function* generateEntries() {
    try {
      for (;;) yield { path: `${entryCount++}.bin`, content: Buffer.alloc(100_000) };
    } finally {
      isClosed = true;
    }
  }

  await createZipStream(generateEntries()).take(1).toArray();

  await expect.poll(() => isClosed).toBe(true);
  expect(entryCount).toBeLessThan(10);
});
