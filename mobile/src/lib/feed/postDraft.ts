import { groupReferenceSchema } from '@kelok/core';
import { z } from 'zod';

import { photoSchema } from '@/lib/media/photo';

export const postDraftSchema = z.object({
  text: z.string(),
  photos: z.array(photoSchema),
  rideId: z.string().nullable(),
  group: groupReferenceSchema.nullable().default(null),
});
/** What the composer holds. It is stored as a draft and in the outbox. */
export type PostDraft = z.infer<typeof postDraftSchema>;

export const EMPTY_POST_DRAFT: PostDraft = { text: '', photos: [], rideId: null, group: null };

export function isPostDraftEmpty({ text, photos, rideId }: PostDraft): boolean {
  return text.trim() === '' && photos.length === 0 && rideId === null;
}
