export const ACCOUNT_ERROR_STATUSES = {
  // 400 and not 401, because a 401 signs the app out.
  invalid_credentials: 400,
  code_incorrect: 400,
  code_expired: 400,
  password_incorrect: 400,
  identity_rejected: 400,
  email_unverified: 400,
  consent_required: 400,
  provider_disabled: 403,
  underage: 403,
  profile_incomplete: 403,
  account_suspended: 403,
  account_banned: 403,
  email_taken: 409,
  username_taken: 409,
  username_change_too_soon: 409,
} as const;
