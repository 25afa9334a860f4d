import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoService } from '../PhotoService';
import { renderJpeg } from './renderJpeg';

function listUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

async function takePhoto(): Promise<string[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? listUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })) : [];
}

async function pickFromLibrary(maxCount: number): Promise<string[]> {
  return listUris(
    await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    }),
  );
}

export const nativePhotos: PhotoService = {
  async isSourceDenied(source) {
    // The system's picker hands over only what the rider selects, so it needs no permission.
    if (source === 'library') return false;
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    return !granted && !canAskAgain;
  },
  pickImages: (source, maxCount) => (source === 'camera' ? takePhoto() : pickFromLibrary(maxCount)),
  renderJpeg,
  async clearImageCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
