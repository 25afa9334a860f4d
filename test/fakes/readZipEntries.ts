import { inflateRawSync } from 'node:zlib';

const END_RECORD_BYTE_COUNT = 22;
const DIRECTORY_HEADER_BYTE_COUNT = 46;
const LOCAL_HEADER_BYTE_COUNT = 30;

/** Returns the contents by path. Supports neither ZIP64 nor comments. */
export function readZipEntries(zip: Buffer): Map<string, Buffer> {
  const entries = new Map<string, Buffer>();
  const directoryEnd = zip.length - END_RECORD_BYTE_COUNT;
  let offset = zip.readUInt32LE(directoryEnd + 16);
  while (offset < directoryEnd) {
    const header = zip.subarray(offset);
    const pathEnd = DIRECTORY_HEADER_BYTE_COUNT + header.readUInt16LE(28);
    const entry = zip.subarray(header.readUInt32LE(42));
    const dataStart = LOCAL_HEADER_BYTE_COUNT + entry.readUInt16LE(26) + entry.readUInt16LE(28);
    const data = entry.subarray(dataStart, dataStart + header.readUInt32LE(20));
    const isCompressed = header.readUInt16LE(10) !== 0;
    const path = header.toString('utf8', DIRECTORY_HEADER_BYTE_COUNT, pathEnd);
    entries.set(path, isCompressed ? inflateRawSync(data) : data);
    offset += pathEnd + header.readUInt16LE(30);
  }
  return entries;
}
