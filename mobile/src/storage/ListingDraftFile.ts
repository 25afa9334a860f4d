import { z } from 'zod';

import type { FileStore } from '@/device/FileStore';
import { listingDraftSchema, type ListingDraft } from '@/lib/market/listingForm';
import { filterExistingPhotos } from '@/lib/media/filterExistingPhotos';

import { JsonFile } from './JsonFile';

const fileSchema = z.object({ version: z.literal(1), draft: listingDraftSchema });

/** The account's one unpublished listing. */
export class ListingDraftFile {
  private readonly file: JsonFile<z.infer<typeof fileSchema>>;

  constructor(private readonly files: FileStore) {
    this.file = new JsonFile(files, 'listing-draft.json', fileSchema);
  }

  async read(): Promise<ListingDraft | null> {
    const draft = (await this.file.read())?.draft;
    if (!draft) return null;
    return { ...draft, photos: await filterExistingPhotos(this.files, draft.photos) };
  }

  /** A form that holds only defaults is not a draft. */
  write(draft: ListingDraft): Promise<void> {
    const hasText = `${draft.title}${draft.description}${draft.priceText}`.trim() !== '';
    return hasText || draft.photos.length > 0
      ? this.file.write({ version: 1, draft })
      : this.delete();
  }

  delete(): Promise<void> {
    return this.file.delete();
  }
}
