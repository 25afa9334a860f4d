export const GARAGE_ERROR_STATUSES = {
  too_many_motorcycles: 409,
  too_many_reminders: 409,
} as const;
