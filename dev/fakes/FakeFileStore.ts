import type { FileStore } from '@/device/FileStore';

import type { PhoneStateStore } from './phoneState';

type Awaitable<Value> = Value | Promise<Value>;

/** File contents by path. A `Map` satisfies it; the preview passes IndexedDB. */
export interface FakeDisk {
  get(path: string): Awaitable<string | undefined>;
  set(path: string, text: string): Awaitable<unknown>;
  delete(path: string): Awaitable<unknown>;
  keys(): Awaitable<Iterable<string>>;
}

export class FakeFileStore implements FileStore {
  constructor(
    private readonly state: PhoneStateStore,
    private readonly disk: FakeDisk,
  ) {}

  async readText(path: string): Promise<string | null> {
    return (await this.disk.get(path)) ?? null;
  }

  async writeText(path: string, text: string): Promise<void> {
    if (this.state.getState().isStorageFull) throw new Error(`ENOSPC: cannot write ${path}`);
    await this.disk.set(path, text);
  }

  async appendText(path: string, text: string): Promise<void> {
    await this.writeText(path, ((await this.readText(path)) ?? '') + text);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const text = await this.readText(sourcePath);
    if (text === null) throw new Error(`ENOENT: cannot move ${sourcePath}`);
    await this.disk.delete(destinationPath);
    await this.disk.set(destinationPath, text);
    await this.disk.delete(sourcePath);
  }

  /** An imported file is stored as its data URL. */
  importFile(dataUrl: string, path: string): Promise<void> {
    return this.writeText(path, dataUrl);
  }

  async getUri(path: string): Promise<string> {
    return (await this.readText(path)) ?? '';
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

  private async listPaths(directoryPath: string): Promise<string[]> {
    return [...(await this.disk.keys())].filter((path) => path.startsWith(`${directoryPath}/`));
  }
}
