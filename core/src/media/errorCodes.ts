export const MEDIA_ERROR_STATUSES = {
  photo_unreadable: 415,
  photo_too_large: 413,
  photo_not_found: 422,
} as const;
