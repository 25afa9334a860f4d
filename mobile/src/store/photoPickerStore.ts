import { create } from 'zustand';

/** True while picked photos are being resized. A form submitted then would leave them out. */
export const useIsPreparingPhotos = create<boolean>(() => false);

export function setIsPreparingPhotos(isPreparing: boolean): void {
  useIsPreparingPhotos.setState(isPreparing);
}
