import { createHash } from 'node:crypto';

import { mapRegionEndpoints } from '@kelok/core';

/** Two ranges, and one checksum block. */
const BYTE_COUNT = 600_000;

/** A version of one region, whose file repeats `fillByte`. */
export function createRegion(fillByte = 1) {
  const blockDigest = createHash('sha256').update(Buffer.alloc(BYTE_COUNT, fillByte)).digest();
  return {
    id: '0123456789abcdef',
    name: 'Da Nang',
    bounds: { west: 107.75, south: 15.8, east: 108.55, north: 16.35 },
    byteCount: BYTE_COUNT,
    checksum: createHash('sha256').update(blockDigest).digest('hex'),
  };
}

/** Serves the file of `createRegion(fillByte)`. Requests beyond `maxRangeCount` get no reply. */
export function serveRegion(phone, { fillByte = 1, maxRangeCount = Infinity } = {}) {
  let rangeCount = 0;
  phone.api.setHandler(mapRegionEndpoints.download, ({ range }) => {
    if (++rangeCount > maxRangeCount) throw new Error('Network Error');
    const [first, last] = range.match(/\d+/g).map(Number);
    return { status: 206, data: new Uint8Array(last - first + 1).fill(fillByte).buffer };
  });
}

export async function installRegion(phone) {
  serveRegion(phone);
  await phone.accountRuntime.offlineMaps.startDownload(createRegion());
}
