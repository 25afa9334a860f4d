import type { Endpoint, EndpointInput } from '@kelok/core';

import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';
import { StorageError } from '@/storage/AccountFileStore';

/** The most that a dropped connection can waste. */
const RANGE_BYTE_COUNT = 512 * 1024;
/** Enough for one range on a 2G link. */
const RANGE_TIMEOUT_MS = 180_000;
/** A download never takes the space that a ride recording and the outbox need. */
export const RESERVED_BYTE_COUNT = 100_000_000;

interface FileDownload<E extends Endpoint> {
  /** Must answer byte ranges, and always with the same content for the same `input`. */
  endpoint: E;
  input: EndpointInput<E>;
  byteCount: number;
  path: string;
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
}

/**
 * Downloads as the signed-in rider, continuing from the bytes that `path` already holds. Rejects
 * with a `StorageError` when the rest does not fit, and otherwise with a `RequestError`.
 */
export async function downloadFile<E extends Endpoint>(
  { api, files }: Pick<RuntimeContext, 'api' | 'files'>,
  { endpoint, input, byteCount, path, signal, onProgress }: FileDownload<E>,
): Promise<void> {
  let offset = await files.getByteCount(path);
  while (offset < byteCount) {
    const remainingByteCount = byteCount - offset;
    const freeByteCount = await files.getFreeByteCount();
    if (freeByteCount < remainingByteCount + RESERVED_BYTE_COUNT) {
      throw new StorageError(
        `${path} needs ${remainingByteCount} bytes; ${freeByteCount} are free`,
      );
    }
    const range = { offset, byteCount: Math.min(RANGE_BYTE_COUNT, remainingByteCount) };
    const bytes = await api.fetchRange(endpoint, input, range, {
      signal,
      timeout: RANGE_TIMEOUT_MS,
    });
    await files.appendBytes(path, bytes);
    offset += bytes.length;
    onProgress(offset);
  }
}
