import { z } from 'zod';

import { ACCOUNT_ERROR_STATUSES } from '../account/errorCodes';
import { CHAT_ERROR_STATUSES } from '../chat/errorCodes';
import { EVENT_ERROR_STATUSES } from '../events/errorCodes';
import { GARAGE_ERROR_STATUSES } from '../garage/errorCodes';
import { GROUP_ERROR_STATUSES } from '../groups/errorCodes';
import { MEDIA_ERROR_STATUSES } from '../media/errorCodes';
import { MODERATION_ERROR_STATUSES } from '../moderation/errorCodes';
import { RIDE_ERROR_STATUSES } from '../rides/errorCodes';
import { SAFETY_ERROR_STATUSES } from '../safety/errorCodes';

/** The HTTP status of every error code. The app shows the translation of `errors.<code>`. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  ...ACCOUNT_ERROR_STATUSES,
  ...CHAT_ERROR_STATUSES,
  ...EVENT_ERROR_STATUSES,
  ...GARAGE_ERROR_STATUSES,
  ...GROUP_ERROR_STATUSES,
  ...MEDIA_ERROR_STATUSES,
  ...RIDE_ERROR_STATUSES,
  ...SAFETY_ERROR_STATUSES,
  ...MODERATION_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
