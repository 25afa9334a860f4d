import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharedFile, ShareSheet } from '../ShareSheet';

async function writeContent(file: File, content: SharedFile['content']): Promise<void> {
  if ('text' in content) return file.write(content.text);
  if ('storedPath' in content) return new File(Paths.document, content.storedPath).copy(file);
  const base64 = await captureRef(content.view, { format: 'png', result: 'base64' });
  file.write(base64, { encoding: 'base64' });
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

async function deleteSharedFile(): Promise<void> {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

export const nativeShareSheet: ShareSheet = {
  deleteSharedFile,
  async shareText(text) {
    // expo-sharing takes only files, and Android ignores the `url` field.
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, content }) {
    // The other app can read the file after the sheet closes, so it stays until the next share.
    await deleteSharedFile();
    const directory = getSharedDirectory();
    directory.create();

    const file = new File(directory, name);
    await writeContent(file, content);
    await shareAsync(file.uri, { mimeType });
  },
};
