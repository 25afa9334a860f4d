import type { View } from 'react-native';

export interface SharedFile {
  /** With its extension, from which iOS infers the type; see `createFileName`. */
  name: string;
  mimeType: string;
  /** Text, a file of the `FileStore`, or a mounted view, which is captured as a PNG. */
  content: { text: string } | { storedPath: string } | { view: View };
}

/** The system's share sheet. Neither platform reliably tells whether anything was sent. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copy that the last `shareFile` left for the receiving app. */
  deleteSharedFile(): Promise<void>;
}
