export const SAFETY_ERROR_STATUSES = {
  contact_limit_reached: 409,
  contact_number_taken: 409,
} as const;
