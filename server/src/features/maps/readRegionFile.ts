import { createHash } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';
import { parse } from 'node:path';

import { CHECKSUM_BLOCK_BYTE_COUNT, mapRegionSchema, type MapRegion } from '@kelok/core';

import { calculateSha256 } from '../../cryptography';

/** The layout of a PMTiles version 3 header. */
const HEADER = {
  byteCount: 127,
  signature: 'PMTiles\x03',
  tileDataStartOffset: 56,
  tileDataLengthOffset: 64,
  tileTypeOffset: 99,
  boundsOffset: 102,
};
const VECTOR_TILE_TYPE = 1;

async function readBounds(file: FileHandle, byteCount: number): Promise<MapRegion['bounds']> {
  const { buffer: header } = await file.read(Buffer.alloc(HEADER.byteCount), { position: 0 });
  if (!header.toString('latin1').startsWith(HEADER.signature)) {
    throw new Error('the file is not a PMTiles version 3 archive');
  }
  const tileType = header.readUInt8(HEADER.tileTypeOffset);
  if (tileType !== VECTOR_TILE_TYPE) {
    throw new Error(`tile type is ${tileType}; expected ${VECTOR_TILE_TYPE} (MVT)`);
  }
  const expectedByteCount =
    header.readBigUInt64LE(HEADER.tileDataStartOffset) +
    header.readBigUInt64LE(HEADER.tileDataLengthOffset);
  if (byteCount < expectedByteCount) {
    throw new Error(`the file has ${byteCount} of its ${expectedByteCount} bytes`);
  }
  const readDegrees = (index: number): number =>
    header.readInt32LE(HEADER.boundsOffset + index * 4) / 1e7;
  return {
    west: readDegrees(0),
    south: readDegrees(1),
    east: readDegrees(2),
    north: readDegrees(3),
  };
}

async function calculateChecksum(file: FileHandle, byteCount: number): Promise<string> {
  const hash = createHash('sha256');
  const block = Buffer.alloc(CHECKSUM_BLOCK_BYTE_COUNT);
  for (let position = 0; position < byteCount; position += block.length) {
    const { bytesRead } = await file.read(block, { position });
    hash.update(calculateSha256(block.subarray(0, bytesRead)));
  }
  return hash.digest('hex');
}

/** The file's name is the region's, because every extract inherits the planet's own metadata. */
export async function readRegionFile(path: string): Promise<MapRegion> {
  const name = parse(path).name.replaceAll('_', ' ').normalize('NFC');
  const file = await open(path);
  try {
    const { size: byteCount } = await file.stat();
    return mapRegionSchema.parse({
      id: calculateSha256(name).toString('hex').slice(0, 16),
      name,
      byteCount,
      bounds: await readBounds(file, byteCount),
      checksum: await calculateChecksum(file, byteCount),
    });
  } finally {
    await file.close();
  }
}
