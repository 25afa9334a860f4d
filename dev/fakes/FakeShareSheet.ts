import type { View } from 'react-native';
import { createStore } from 'zustand';

import type { SharedFile, ShareSheet } from '@/device/ShareSheet';

export interface SharedItem {
  /** Null for plain text. */
  name: string | null;
  mimeType: string;
  content: { text: string } | { storedPath: string } | { imageUri: string };
}

export type ViewCapture = (view: View) => Promise<string>;

/** Keeps what the app shares, newest last. */
export class FakeShareSheet implements ShareSheet {
  readonly store = createStore<{ items: SharedItem[] }>(() => ({ items: [] }));

  constructor(private readonly captureView: ViewCapture = async () => 'data:image/png;base64,') {}

  async shareText(text: string): Promise<void> {
    this.addItem({ name: null, mimeType: 'text/plain', content: { text } });
  }

  async shareFile({ content, ...file }: SharedFile): Promise<void> {
    this.addItem({
      ...file,
      content: 'view' in content ? { imageUri: await this.captureView(content.view) } : content,
    });
  }

  async deleteSharedFile(): Promise<void> {
    this.store.setState({ items: [] });
  }

  private addItem(item: SharedItem): void {
    this.store.setState(({ items }) => ({ items: [...items, item] }));
  }
}
