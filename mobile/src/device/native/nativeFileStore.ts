import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../FileStore';

const MIN_FREE_BYTE_COUNT = 1_000_000;

function prepareFile(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function appendContent(path: string, content: string | Uint8Array): Promise<void> {
  // On a full disk iOS's append raises an Objective-C exception, which ends the process.
  if (Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT + content.length) {
    throw new Error(`cannot append to ${path}: under ${MIN_FREE_BYTE_COUNT} bytes would be free`);
  }
  prepareFile(path).write(content, { append: true });
}

export const nativeFileStore: FileStore = {
  async readText(path) {
    const file = new File(Paths.document, path);
    // File.text() throws on iOS when a kill has cut a multi-byte character in half.
    return file.exists ? new TextDecoder().decode(await file.bytes()) : null;
  },
  async writeText(path, text) {
    prepareFile(path).write(text);
  },
  appendText: appendContent,
  appendBytes: appendContent,
  async readBytes(path, offset, byteCount) {
    // The read is synchronous, so a loop of reads would otherwise hold up touches and sensor events.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const handle = new File(Paths.document, path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  async getByteCount(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.size : 0;
  },
  async getFreeByteCount() {
    return Paths.availableDiskSpace;
  },
  async moveFile(sourcePath, destinationPath) {
    await new File(Paths.document, sourcePath).move(prepareFile(destinationPath), {
      overwrite: true,
    });
  },
  async importFile(sourceUri, path) {
    await new File(sourceUri).move(prepareFile(path), { overwrite: true });
  },
  async getUri(path) {
    return new File(Paths.document, path).uri;
  },
  async createFormPart(path, mimeType) {
    const { exists, uri, name } = new File(Paths.document, path);
    // React Native's FormData streams a part of this shape from disk; its DOM typing omits it.
    return exists ? ({ uri, name, type: mimeType } as unknown as Blob) : null;
  },
  async listFileNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (directory.exists) directory.delete();
  },
};
