import type { FileStore } from '@/device/FileStore';

import type { PhoneStateStore } from './phoneState';

const FREE_BYTE_COUNT = 12_400_000_000;

type Awaitable<Value> = Value | Promise<Value>;
type FileContent = string | Uint8Array<ArrayBuffer>;

/** File contents by path. A `Map` satisfies it; the preview passes IndexedDB. */
export interface FakeDisk {
  get(path: string): Awaitable<FileContent | undefined>;
  set(path: string, content: FileContent): Awaitable<unknown>;
  delete(path: string): Awaitable<unknown>;
  keys(): Awaitable<Iterable<string>>;
}

export class FakeFileStore implements FileStore {
  constructor(
    private readonly state: PhoneStateStore,
    private readonly disk: FakeDisk,
  ) {}

  async readText(path: string): Promise<string | null> {
    const content = await this.disk.get(path);
    return typeof content === 'object' ? new TextDecoder().decode(content) : (content ?? null);
  }

  writeText(path: string, text: string): Promise<void> {
    return this.writeContent(path, text);
  }

  async appendText(path: string, text: string): Promise<void> {
    await this.writeText(path, ((await this.readText(path)) ?? '') + text);
  }

  async readBytes(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array<ArrayBuffer>> {
    return (await this.readAllBytes(path)).slice(offset, offset + byteCount);
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const existing = await this.readAllBytes(path);
    const content = new Uint8Array(existing.length + bytes.length);
    content.set(existing);
    content.set(bytes, existing.length);
    await this.writeContent(path, content);
  }

  async getByteCount(path: string): Promise<number> {
    return (await this.readAllBytes(path)).length;
  }

  async getFreeByteCount(): Promise<number> {
    return this.state.getState().isStorageFull ? 0 : FREE_BYTE_COUNT;
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const content = await this.disk.get(sourcePath);
    if (content === undefined) throw new Error(`ENOENT: cannot move ${sourcePath}`);
    await this.disk.delete(destinationPath);
    await this.disk.set(destinationPath, content);
    await this.disk.delete(sourcePath);
  }

  /** An imported file is stored as its data URL. */
  importFile(dataUrl: string, path: string): Promise<void> {
    return this.writeText(path, dataUrl);
  }

  async getUri(path: string): Promise<string> {
    const content = (await this.disk.get(path)) ?? '';
    return typeof content === 'string' ? content : URL.createObjectURL(new Blob([content]));
  }

  async createFormPart(path: string, mimeType: string): Promise<Blob | null> {
    const dataUrl = await this.readText(path);
    if (dataUrl === null) return null;
    const binary = atob(dataUrl.slice(dataUrl.indexOf(',') + 1));
    return new Blob([Uint8Array.from(binary, (byte) => byte.charCodeAt(0))], { type: mimeType });
  }

  async listFileNames(directoryPath: string): Promise<string[]> {
    const paths = await this.listPaths(directoryPath);
    return [
      ...new Set(paths.map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, ''))),
    ];
  }

  async deleteFile(path: string): Promise<void> {
    await this.disk.delete(path);
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    for (const path of await this.listPaths(directoryPath)) await this.disk.delete(path);
  }

  private async readAllBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const content = (await this.disk.get(path)) ?? '';
    return typeof content === 'string' ? new TextEncoder().encode(content) : content;
  }

  private async writeContent(path: string, content: FileContent): Promise<void> {
    if (this.state.getState().isStorageFull) throw new Error(`ENOSPC: cannot write ${path}`);
    await this.disk.set(path, content);
  }

  private async listPaths(directoryPath: string): Promise<string[]> {
    return [...(await this.disk.keys())].filter((path) => path.startsWith(`${directoryPath}/`));
  }
}
