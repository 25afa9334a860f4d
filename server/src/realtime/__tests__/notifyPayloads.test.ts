import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPayloadJoiner, splitIntoPayloads } from '../notifyPayloads';

const longTextArbitrary = fc
  .tuple(fc.string({ unit: 'binary', minLength: 1 }), fc.integer({ min: 1, max: 3000 }))
  .map(([text, count]) => text.repeat(count));

test('keeps every payload under 8,000 bytes', () => {
  fc.assert(
    fc.property(longTextArbitrary, (text) => {
      const byteCounts = splitIntoPayloads(text).map((payload) => Buffer.byteLength(payload));
      expect(Math.max(...byteCounts)).toBeLessThan(8000);
    }),
  );
});

test('restores the text from payloads that were each encoded as UTF-8', () => {
  fc.assert(
    fc.property(longTextArbitrary, (text) => {
      const texts = [];
      const joinPayload = createPayloadJoiner((joined) => texts.push(joined));
      for (const payload of splitIntoPayloads(text)) joinPayload(Buffer.from(payload).toString());
      expect(texts).toEqual([text]);
    }),
  );
});
