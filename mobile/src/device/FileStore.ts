/** Files in the app's document directory. Paths are relative, and parents are created as needed. */
export interface FileStore {
  /** Returns null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Not atomic: a kill can leave a prefix of `text`. */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** Deletes an existing `destinationPath` first, so a kill can leave only `sourcePath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Returns an empty list when the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
}
