import { PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  /** Text is compressed; a buffer is stored as it is. */
  content: Buffer | string | AsyncIterable<string>;
}

function createSourceStream(content: ZipEntry['content']): Readable {
  // yazl retains every source until the archive ends, and `Readable.from` retains its argument.
  if (typeof content === 'string' || Buffer.isBuffer(content))
    return new PassThrough().end(content);
  return Readable.from(content, { objectMode: false });
}

async function addEntries(
  zipFile: ZipFile,
  output: Readable,
  entries: AsyncIterable<ZipEntry>,
): Promise<void> {
  let source: Readable | undefined;
  // yazl leaves its input open when its output is destroyed.
  output.once('close', () => source?.destroy());
  for await (const { path, content } of entries) {
    if (output.destroyed) return;
    source = createSourceStream(content);
    zipFile.addReadStream(source, path, { compress: !Buffer.isBuffer(content) });
    await finished(source);
  }
  zipFile.end();
}

/** Reads `entries` one at a time, and only as fast as the returned stream is read. */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  addEntries(zipFile, output, entries).catch((error: Error) => output.destroy(error));
  return output;
}
