export interface FakePhotoState {
  isCameraDenied: boolean;
  isPhotoLibraryDenied: boolean;
  /** How many photos the rider selects; 0 cancels. Like an old Android picker, it obeys no limit. */
  pickedPhotoCount: number;
  /** Picks files from the computer in place of sample pictures. */
  isPickingOwnPhotos: boolean;
}

export const INITIAL_PHOTO_STATE: FakePhotoState = {
  isCameraDenied: false,
  isPhotoLibraryDenied: false,
  pickedPhotoCount: 1,
  isPickingOwnPhotos: false,
};
