import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/device/DocumentPicker';

import { createByteSource } from '../../test/fakes/createByteSource';

/** Expo's picker runs in a browser, but its file system does not. */
export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const bytes = new Uint8Array(await file.arrayBuffer());
    return { ...createByteSource(bytes), name: file.name, close: () => undefined };
  },
};
