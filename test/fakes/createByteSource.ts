import type { ByteSource } from '@kelok/core';

export function createByteSource(bytes: Uint8Array): ByteSource {
  let offset = 0;
  return {
    byteCount: bytes.length,
    readBytes(maxByteCount) {
      const chunk = bytes.subarray(offset, offset + maxByteCount);
      offset += chunk.length;
      return chunk;
    },
  };
}
