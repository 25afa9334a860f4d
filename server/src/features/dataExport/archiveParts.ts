import type { MediaStorage } from '../../adapters/MediaStorage';
import { runWithRetries } from './runWithRetries';

/** An archive is stored as objects of this size, so that no process holds a whole one in memory. */
const PART_BYTE_COUNT = 1024 * 1024;

function getPartKey(exportId: string, offset: number): string {
  return `${exportId}-${Math.floor(offset / PART_BYTE_COUNT)}.part`;
}

export async function* splitIntoParts(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let part = Buffer.alloc(PART_BYTE_COUNT);
  let partOffset = 0;
  for await (const chunk of chunks) {
    for (let chunkOffset = 0; chunkOffset < chunk.length;) {
      const copiedByteCount = chunk.copy(part, partOffset, chunkOffset);
      chunkOffset += copiedByteCount;
      partOffset += copiedByteCount;
      if (partOffset < PART_BYTE_COUNT) break;
      yield part;
      part = Buffer.alloc(PART_BYTE_COUNT);
      partOffset = 0;
    }
  }
  if (partOffset > 0) yield part.subarray(0, partOffset);
}

export function writePart(
  storage: MediaStorage,
  exportId: string,
  offset: number,
  part: Buffer,
): Promise<void> {
  return storage.writeObject(getPartKey(exportId, offset), part);
}

/** `end` is inclusive, as in an HTTP range. */
export async function* readByteRange(
  storage: MediaStorage,
  exportId: string,
  { start, end }: { start: number; end: number },
): AsyncGenerator<Buffer> {
  const firstOffset = start - (start % PART_BYTE_COUNT);
  for (let offset = firstOffset; offset <= end; offset += PART_BYTE_COUNT) {
    const part = await runWithRetries(() => storage.readObject(getPartKey(exportId, offset)));
    if (!part) throw new Error(`export ${exportId} has no part at offset ${offset}`);
    yield part.subarray(Math.max(0, start - offset), end + 1 - offset);
  }
}

/** Includes the part at `byteCount`, which a process may have written just before it died. */
export async function deleteParts(
  storage: MediaStorage,
  exportId: string,
  byteCount: number,
): Promise<void> {
  for (let offset = 0; offset <= byteCount; offset += PART_BYTE_COUNT) {
    await storage.deleteObject(getPartKey(exportId, offset));
  }
}
