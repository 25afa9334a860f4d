/** Files in the app's document directory. Paths are relative, and parents are created as needed. */
export interface FileStore {
  /** Returns null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Not atomic: a kill can leave a prefix of `text`. */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** The range must lie inside the file. */
  readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array<ArrayBuffer>>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns 0 when the file does not exist. */
  getByteCount(path: string): Promise<number>;
  getFreeByteCount(): Promise<number>;
  /** Deletes an existing `destinationPath` first, so a kill can leave only `sourcePath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves a file from outside the store, such as the system's cache, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** For native views. Never store it: on iOS it changes with each update of the app. */
  getUri(path: string): Promise<string>;
  /** Returns a value for `FormData.append`, or null when the file does not exist. */
  createFormPart(path: string, mimeType: string): Promise<Blob | null>;
  /** Returns an empty list when the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
}
