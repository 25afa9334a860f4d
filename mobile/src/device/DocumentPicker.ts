import type { ByteSource } from '@kelok/core';

export interface PickedDocument extends ByteSource {
  name: string;
  /** Deletes the app's temporary copy. */
  close(): void;
}

export interface DocumentPicker {
  /** Returns null when the rider cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
