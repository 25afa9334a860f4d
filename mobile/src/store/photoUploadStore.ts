import { create } from 'zustand';

/** Progress from 0 to 1 by photo id. It is 1 only once the server has confirmed the upload. */
export const usePhotoUploadStore = create<Record<string, number>>(() => ({}));

export function setUploadProgress(photoId: string, progress: number): void {
  usePhotoUploadStore.setState({ [photoId]: progress });
}

export function isUploadComplete(photoId: string): boolean {
  return usePhotoUploadStore.getState()[photoId] === 1;
}

export function clearUploadProgress(photoIds: readonly string[]): void {
  const entries = Object.entries(usePhotoUploadStore.getState());
  usePhotoUploadStore.setState(
    Object.fromEntries(entries.filter(([photoId]) => !photoIds.includes(photoId))),
    true,
  );
}
