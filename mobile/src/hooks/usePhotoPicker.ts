import { MAX_PHOTO_SIDE_PX } from '@kelok/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_QUERY_OPTIONS } from '@/api/deviceQueryOptions';
import type { ImageFile, PhotoSource } from '@/device/PhotoService';
import { logError } from '@/lib/logError';
import { storeLocalPhoto } from '@/lib/media/localPhotos';
import type { LocalPhoto } from '@/lib/media/photo';
import { StorageError } from '@/storage/AccountFileStore';
import { requestSquareCrop } from '@/store/cropStore';
import { setIsPreparingPhotos } from '@/store/photoPickerStore';
import { showToast } from '@/store/toastStore';

import { useAccountRuntime } from './useAccount';
import { useServices } from './useAppRuntime';

const DENIED_SOURCES_QUERY_KEY = ['photos', 'deniedSources'];
const SQUARE_PHOTO_SIDE_PX = 512;

/** Read again when the rider returns from the system's settings. */
export function useDeniedPhotoSources(): Record<PhotoSource, boolean> {
  const { photos } = useServices();
  const { data } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: DENIED_SOURCES_QUERY_KEY,
    queryFn: async () => ({
      camera: await photos.isSourceDenied('camera'),
      library: await photos.isSourceDenied('library'),
    }),
    staleTime: 0,
  });
  return data ?? { camera: false, library: false };
}

/** Neither function rejects: a failure is shown in a toast, and gives no photo. */
interface PhotoPicker {
  isBusy: boolean;
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<LocalPhoto[]>;
  /** Shows the crop screen after the picker. */
  pickSquarePhoto: (source: PhotoSource) => Promise<LocalPhoto | null>;
}

/** `onExcess` reports that the system's picker ignored `maxCount`, as older Android pickers do. */
export function usePhotoPicker(onExcess?: () => void): PhotoPicker {
  const { t } = useTranslation();
  const runtime = useAccountRuntime();
  const queryClient = useQueryClient();
  const [isBusy, setIsBusy] = useState(false);
  const { photos } = runtime.services;

  useEffect(() => {
    if (!isBusy) return;
    setIsPreparingPhotos(true);
    return () => setIsPreparingPhotos(false);
  }, [isBusy]);

  function reportFailure(error: unknown): null {
    const isStorageFull = error instanceof StorageError;
    if (!isStorageFull) logError('cannot pick a photo', error);
    showToast(t(isStorageFull ? 'common.errors.storage_full' : 'media.pickFailed'));
    return null;
  }

  async function pickAndStorePhotos(
    source: PhotoSource,
    maxCount: number,
    renderImage: (uri: string) => Promise<ImageFile | null>,
  ): Promise<LocalPhoto[]> {
    setIsBusy(true);
    const uris = (await photos.pickImages(source, maxCount).catch(reportFailure)) ?? [];
    void queryClient.invalidateQueries({ queryKey: DENIED_SOURCES_QUERY_KEY });
    if (uris.length > maxCount) onExcess?.();

    const localPhotos: LocalPhoto[] = [];
    // One at a time, because a cheap phone has memory for only one decoded camera photo.
    for (const uri of uris.slice(0, maxCount)) {
      const photo = await renderImage(uri)
        .then((image) => image && storeLocalPhoto(runtime, image))
        .catch(reportFailure);
      if (photo) localPhotos.push(photo);
    }
    setIsBusy(false);
    return localPhotos;
  }

  function resizeImage(uri: string): Promise<ImageFile> {
    return photos.renderJpeg(uri, MAX_PHOTO_SIDE_PX);
  }

  async function cropImage(uri: string): Promise<ImageFile | null> {
    const image = await resizeImage(uri);
    const crop = await requestSquareCrop(image);
    return crop && photos.renderJpeg(image.uri, SQUARE_PHOTO_SIDE_PX, crop);
  }

  return {
    isBusy,
    pickPhotos: (source, maxCount) => pickAndStorePhotos(source, maxCount, resizeImage),
    pickSquarePhoto: async (source) => (await pickAndStorePhotos(source, 1, cropImage))[0] ?? null,
  };
}
