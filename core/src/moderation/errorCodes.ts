export const MODERATION_ERROR_STATUSES = {
  case_closed: 409,
} as const;
