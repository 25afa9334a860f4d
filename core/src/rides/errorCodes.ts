export const RIDE_ERROR_STATUSES = {
  privacy_zone_limit: 409,
} as const;
