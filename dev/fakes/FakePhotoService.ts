import type { CropRectangle, ImageFile, PhotoService, PhotoSource } from '@/device/PhotoService';

import type { PhoneStateStore } from './phoneState';

/** The pixels behind the fake. Its results are data URLs, which `FakeFileStore` can import. */
export interface FakeGallery extends Pick<PhotoService, 'renderJpeg'> {
  getSampleUri(index: number): string;
  pickOwnImages(maxCount: number): Promise<string[]>;
}

/** For tests that have no canvas. */
const BLANK_GALLERY: FakeGallery = {
  getSampleUri: (index) => `data:image/jpeg;base64,${btoa(`sample ${index}`)}`,
  pickOwnImages: async () => [],
  renderJpeg: async (uri, maxSidePx) => ({ uri, width: maxSidePx, height: maxSidePx }),
};

export class FakePhotoService implements PhotoService {
  lastCrop?: CropRectangle;
  private sampleIndex = 0;

  constructor(
    private readonly state: PhoneStateStore,
    private readonly gallery: FakeGallery = BLANK_GALLERY,
  ) {}

  async isSourceDenied(source: PhotoSource): Promise<boolean> {
    const { isCameraDenied, isPhotoLibraryDenied } = this.state.getState();
    return source === 'camera' ? isCameraDenied : isPhotoLibraryDenied;
  }

  async pickImages(source: PhotoSource, maxCount: number): Promise<string[]> {
    if (await this.isSourceDenied(source)) return [];
    const { pickedPhotoCount, isPickingOwnPhotos } = this.state.getState();
    if (isPickingOwnPhotos) return this.gallery.pickOwnImages(maxCount);
    const length = source === 'camera' ? Math.min(1, pickedPhotoCount) : pickedPhotoCount;
    return Array.from({ length }, () => this.gallery.getSampleUri(this.sampleIndex++));
  }

  renderJpeg(uri: string, maxSidePx: number, crop?: CropRectangle): Promise<ImageFile> {
    this.lastCrop = crop;
    return this.gallery.renderJpeg(uri, maxSidePx, crop);
  }

  /** The server forbids a browser to store photos, so there is no cache to clear. */
  async clearImageCache(): Promise<void> {}
}
