import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../DocumentPicker';

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Providers disagree on the type of a format such as GPX, so a filter would grey it out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    const handle = file.open();
    return {
      name: asset.name,
      // The picker's own size is missing for some cloud providers.
      byteCount: file.size,
      readBytes: (maxByteCount) => handle.readBytes(maxByteCount),
      close() {
        handle.close();
        file.delete();
      },
    };
  },
};
