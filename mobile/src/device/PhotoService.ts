export const PHOTO_SOURCES = ['camera', 'library'] as const;
export type PhotoSource = (typeof PHOTO_SOURCES)[number];

/** A file in the system's cache, which can be deleted at any time. */
export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface CropRectangle {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

export interface PhotoService {
  /** True when only the system's settings can allow `source`. It never prompts. */
  isSourceDenied(source: PhotoSource): Promise<boolean>;
  /** Asks for the permission if needed. Returns no URI when the rider refuses or cancels. */
  pickImages(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** Returns an upright JPEG with no EXIF data, whose longer side is at most `maxSidePx`. */
  renderJpeg(uri: string, maxSidePx: number, crop?: CropRectangle): Promise<ImageFile>;
  /** Erases the photos that were downloaded for display. */
  clearImageCache(): Promise<void>;
}
