export const EVENT_ERROR_STATUSES = {
  event_full: 409,
  event_in_past: 409,
  event_state_conflict: 409,
} as const;
