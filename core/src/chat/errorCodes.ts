export const CHAT_ERROR_STATUSES = {
  sending_disabled: 403,
  offer_not_pending: 409,
  listing_not_active: 409,
  listing_currency_changed: 409,
} as const;
