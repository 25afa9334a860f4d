import { CHECKSUM_BLOCK_BYTE_COUNT } from '@kelok/core';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { FileStore } from '@/device/FileStore';

async function hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<number[]> {
  return Array.from(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}

/** Holds one block in memory at a time. A missing file has the checksum of an empty one. */
export async function calculateChecksum(files: FileStore, path: string): Promise<string> {
  const byteCount = await files.getByteCount(path);
  const blockDigests: number[] = [];
  for (let offset = 0; offset < byteCount; offset += CHECKSUM_BLOCK_BYTE_COUNT) {
    const blockByteCount = Math.min(CHECKSUM_BLOCK_BYTE_COUNT, byteCount - offset);
    blockDigests.push(...(await hashBytes(await files.readBytes(path, offset, blockByteCount))));
  }
  const checksum = await hashBytes(Uint8Array.from(blockDigests));
  return checksum.map((byte) => byte.toString(16).padStart(2, '0')).join('');
}
