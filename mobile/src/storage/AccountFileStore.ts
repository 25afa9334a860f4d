import type { FileStore } from '@/device/FileStore';

/** A write that failed, which on a phone almost always means that the storage is full. */
export class StorageError extends Error {}

/** One account's directory. No other account's code receives it. */
export class AccountFileStore implements FileStore {
  private isErased = false;
  private readonly pendingWrites = new Set<Promise<void>>();

  constructor(
    private readonly files: FileStore,
    private readonly accountId: string,
  ) {}

  /** Returns the path that the device's own `FileStore` knows the file by. */
  resolvePath(path: string): string {
    return `accounts/${this.accountId}/${path}`;
  }

  readText(path: string): Promise<string | null> {
    return this.files.readText(this.resolvePath(path));
  }

  writeText(path: string, text: string): Promise<void> {
    return this.runWrite(path, () => this.files.writeText(this.resolvePath(path), text));
  }

  appendText(path: string, text: string): Promise<void> {
    return this.runWrite(path, () => this.files.appendText(this.resolvePath(path), text));
  }

  readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array<ArrayBuffer>> {
    return this.files.readBytes(this.resolvePath(path), offset, byteCount);
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.runWrite(path, () => this.files.appendBytes(this.resolvePath(path), bytes));
  }

  getByteCount(path: string): Promise<number> {
    return this.files.getByteCount(this.resolvePath(path));
  }

  getFreeByteCount(): Promise<number> {
    return this.files.getFreeByteCount();
  }

  moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    return this.runWrite(destinationPath, () =>
      this.files.moveFile(this.resolvePath(sourcePath), this.resolvePath(destinationPath)),
    );
  }

  importFile(sourceUri: string, path: string): Promise<void> {
    return this.runWrite(path, () => this.files.importFile(sourceUri, this.resolvePath(path)));
  }

  getUri(path: string): Promise<string> {
    return this.files.getUri(this.resolvePath(path));
  }

  createFormPart(path: string, mimeType: string): Promise<Blob | null> {
    return this.files.createFormPart(this.resolvePath(path), mimeType);
  }

  listFileNames(directoryPath: string): Promise<string[]> {
    return this.files.listFileNames(this.resolvePath(directoryPath));
  }

  deleteFile(path: string): Promise<void> {
    return this.files.deleteFile(this.resolvePath(path));
  }

  deleteDirectory(directoryPath: string): Promise<void> {
    return this.files.deleteDirectory(this.resolvePath(directoryPath));
  }

  /** Deletes every file, and ignores later writes so that work in progress cannot restore one. */
  async eraseAll(): Promise<void> {
    this.isErased = true;
    await Promise.allSettled(this.pendingWrites);
    await this.files.deleteDirectory(`accounts/${this.accountId}`);
  }

  private async runWrite(path: string, write: () => Promise<void>): Promise<void> {
    if (this.isErased) return;
    const pendingWrite = write();
    this.pendingWrites.add(pendingWrite);
    try {
      await pendingWrite;
    } catch (cause) {
      throw new StorageError(`cannot write ${path}`, { cause });
    } finally {
      this.pendingWrites.delete(pendingWrite);
    }
  }
}
