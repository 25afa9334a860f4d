import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRideUpload } from '../../../../dev/seed/factories/rides';
import { createByteSource } from '../../../../test/fakes/createByteSource';
import { createGpx } from '../../../../test/fakes/createGpx';
import { createWindingFixes } from '../../../../test/fakes/locationFixes';
import { runSteps } from '../../concurrency/steps';
import { rideUploadSchema } from '../../rides/rideContract';
import { GpxError } from '../GpxError';
import { importGpx } from '../importGpx';

const UPLOAD = createRideUpload();
const VALID_BYTES = Buffer.from(createGpx([createWindingFixes(10)]));

function expectValidUploadOrGpxError(bytes) {
  try {
    rideUploadSchema.parse({
      ...UPLOAD,
      ...runSteps(importGpx(createByteSource(bytes))).measurements,
    });
  } catch (error) {
    expect(error).toBeInstanceOf(GpxError);
  }
}

function createNumberArbitrary(min, max) {
  return fc.oneof(
    { weight: 4, arbitrary: fc.double({ min, max }) },
    {
      weight: 1,
      arbitrary: fc.constantFrom('', '1,5', '1e999', '0x10', '๕', 0, 90, -90, 180, -180, 1e20),
    },
  );
}

test('a file with corrupted bytes gives a valid upload or a GpxError', () => {
  const edits = fc.array(fc.tuple(fc.nat(VALID_BYTES.length - 1), fc.nat(255)), { maxLength: 4 });

  fc.assert(
    fc.property(edits, (byteEdits) => {
      const bytes = Uint8Array.from(VALID_BYTES);
      for (const [index, byte] of byteEdits) bytes[index] = byte;
      expectValidUploadOrGpxError(bytes);
    }),
    { numRuns: 500 },
  );
});

test('any sequence of XML fragments gives a valid upload or a GpxError', () => {
  const tags = ['gpx', 'trk', 'trkseg', 'rte', 'name', 'ele', 'time'].flatMap((name) => [
    `<${name}>`,
    `</${name}>`,
  ]);
  const fragments = fc.constantFrom(
    ...tags,
    '<trkpt lat="1" lon="2"/>',
    '<rtept lat="1.001" lon="2"/>',
    '<![CDATA[',
    ']]>',
    '<!--',
    '&x;',
    '&#xD800;',
    '&#x110000;',
    '\0',
  );

  fc.assert(
    fc.property(fc.string({ unit: fragments }), (xml) =>
      expectValidUploadOrGpxError(Buffer.from(`<gpx>${xml}</gpx>`)),
    ),
    { numRuns: 500 },
  );
});

test('points with any coordinates, elevations and times give a valid upload or a GpxError', () => {
  const times = fc.oneof(
    fc.date(),
    fc.date({ min: new Date('2026-06-14'), max: new Date('2026-06-15') }),
    fc.date({ min: new Date('0001-01-01'), max: new Date('9999-12-31') }),
  );
  const points = fc
    .tuple(
      createNumberArbitrary(13.7, 13.71),
      createNumberArbitrary(100.5, 100.51),
      createNumberArbitrary(-500, 9000),
      times,
    )
    .map(
      ([lat, lng, elevationM, time]) =>
        `<trkpt lat="${lat}" lon="${lng}"><ele>${elevationM}</ele><time>${time.toJSON()}</time></trkpt>`,
    );
  const segments = fc.array(points).map((items) => `<trkseg>${items.join('')}</trkseg>`);

  fc.assert(
    fc.property(fc.array(segments, { maxLength: 3 }), (items) =>
      expectValidUploadOrGpxError(Buffer.from(`<gpx><trk>${items.join('')}</trk></gpx>`)),
    ),
    { numRuns: 300 },
  );
});
