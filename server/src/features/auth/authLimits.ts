import type { RateLimit } from '../../http/RateLimiter';

/** Carriers put many phones behind one address, so the tight limits are per account. */
export const ADDRESS_LIMIT: RateLimit = { name: 'auth-address', maxCount: 600, windowS: 900 };

/** Keyed by account and address, so that a stranger's guesses do not lock the owner out. */
export const PASSWORD_LIMIT: RateLimit = { name: 'password', maxCount: 10, windowS: 900 };
export const ACCOUNT_PASSWORD_LIMIT: RateLimit = {
  name: 'account-password',
  maxCount: 100,
  windowS: 3600,
};

/** A correct password resets `PASSWORD_LIMIT`, and each change costs two Argon2 hashes. */
export const PASSWORD_CHANGE_LIMIT: RateLimit = {
  name: 'password-change',
  maxCount: 30,
  windowS: 3600,
};

export const HOURLY_CODE_LIMIT: RateLimit = { name: 'code-hourly', maxCount: 5, windowS: 3600 };
export const DAILY_CODE_LIMIT: RateLimit = { name: 'code-daily', maxCount: 15, windowS: 86_400 };
export const MAX_CODE_ATTEMPT_COUNT = 5;
