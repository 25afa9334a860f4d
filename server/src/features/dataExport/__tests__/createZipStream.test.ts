import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { expect, test } from 'vitest';

import { createZipStream } from '../createZipStream';

function collectGarbage() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}

test('releases the content of an entry that it has written', async () => {
  const references = [];
  async function* generateEntries() {
    for (;;) {
      const content = Buffer.alloc(100_000);
      yield { path: `${references.push(new WeakRef(content))}.bin`, content };
    }
  }
  const chunks = createZipStream(generateEntries()).iterator();

  while (references.length < 10) await chunks.next();

  await new Promise(setImmediate);
  collectGarbage();
  expect(references[0].deref()?.length).toBeUndefined();
  await chunks.return();
});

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
