/** Private storage for photo files. Phones reach them only through the server's signed URLs. */
export interface MediaStorage {
  /** Replaces an existing object. A reader never sees a partly written one. */
  writeObject(key: string, content: Buffer): Promise<void>;
  /** Returns null when the object does not exist. */
  readObject(key: string): Promise<Buffer | null>;
  /** Does nothing when the object does not exist. */
  deleteObject(key: string): Promise<void>;
}
