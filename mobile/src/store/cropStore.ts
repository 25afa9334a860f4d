import { router } from 'expo-router';
import { create } from 'zustand';

import type { CropRectangle, ImageFile } from '@/device/PhotoService';

interface CropRequest {
  image: ImageFile;
  resolve: (crop: CropRectangle | null) => void;
}

export const useCropStore = create<{ request: CropRequest | null }>(() => ({ request: null }));

/** Opens the crop screen. Resolves with null when the rider leaves it without choosing. */
export function requestSquareCrop(image: ImageFile): Promise<CropRectangle | null> {
  return new Promise((resolve) => {
    useCropStore.setState({ request: { image, resolve } });
    router.navigate('/crop-photo');
  });
}

export function answerCropRequest(crop: CropRectangle | null): void {
  useCropStore.getState().request?.resolve(crop);
  useCropStore.setState({ request: null });
}
