import { router } from 'expo-router';
import { create } from 'zustand';

import type { Photo } from '@/lib/media/photo';

export interface PhotoViewerRequest {
  photos: readonly Photo[];
  initialIndex: number;
}

/** Not route parameters, which a link from outside the app could fill with any URL. */
export const usePhotoViewerStore = create<{ request: PhotoViewerRequest | null }>(() => ({
  request: null,
}));

export function openPhotoViewer(photos: readonly Photo[], initialIndex = 0): void {
  usePhotoViewerStore.setState({ request: { photos, initialIndex } });
  router.navigate('/photo-viewer');
}
