import { USERNAME_CHANGE_INTERVAL_DAYS, type Account, type AccountChanges } from '@kelok/core';
import { addHours } from 'date-fns';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { isUniqueViolation } from '../../db/isUniqueViolation';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { claimPhoto } from '../media/claimPhotos';
import { signPhotoUrl } from '../media/photoUrls';
import { assertNotSuspended, getSuspensionEnd } from './accountStatus';
import { getUser, runWithUserLock, updateUser, type UserRow } from './userQueries';

const CHANGE_LIMIT: RateLimit = { name: 'account-change', maxCount: 120, windowS: 3600 };

export async function getAccount(context: ServerContext, userId: string): Promise<Account> {
  const user = await getUser(context.db, userId);
  const suspensionEnd = getSuspensionEnd(user, context.clock.now());
  return {
    id: user.id,
    email: user.email,
    username: user.username,
    avatarUrl: signPhotoUrl(context, user.avatar),
    bio: user.bio,
    locationText: user.locationText,
    language: user.language,
    privacy: user.privacy,
    role: user.role,
    status: user.status === 'suspended' && !suspensionEnd ? 'active' : user.status,
    suspendedUntil: suspensionEnd?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}

function assertUsernameChangeAllowed({ usernameChangedAt }: UserRow, now: Date): void {
  if (!usernameChangedAt) return;
  // In hours, because addDays follows the daylight saving time of the server's zone.
  const nextAllowedDate = addHours(usernameChangedAt, USERNAME_CHANGE_INTERVAL_DAYS * 24);
  if (now >= nextAllowedDate) return;
  const nextAllowedAt = nextAllowedDate.toISOString();
  throw new ApiError('username_change_too_soon', `username cannot change until ${nextAllowedAt}`, {
    nextAllowedAt,
  });
}

async function applyAccountChanges(
  context: ServerContext,
  transaction: Knex.Transaction,
  user: UserRow,
  { privacy, language, ...publicChanges }: AccountChanges,
): Promise<void> {
  const now = context.clock.now();
  if (Object.keys(publicChanges).length > 0) assertNotSuspended(user, now);

  const { avatarId, ...fields } = publicChanges;
  const columns: Partial<UserRow> = {
    ...fields,
    language,
    privacy: { ...user.privacy, ...privacy },
  };
  // The first choice of a username is not a change.
  if (user.username && fields.username && fields.username !== user.username) {
    assertUsernameChangeAllowed(user, now);
    columns.usernameChangedAt = now;
  }
  if (avatarId !== undefined) {
    columns.avatar = await claimPhoto({ ...context, db: transaction }, user.id, avatarId);
  }
  await updateUser(transaction, user.id, columns);
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  changes: AccountChanges,
): Promise<Account> {
  await context.rateLimiter.consume(CHANGE_LIMIT, userId);
  try {
    await runWithUserLock(context.db, userId, (transaction, user) =>
      applyAccountChanges(context, transaction, user, changes),
    );
  } catch (error) {
    if (!isUniqueViolation(error, 'users_username_unique')) throw error;
    throw new ApiError('username_taken', `username ${changes.username} is taken`);
  }
  return getAccount(context, userId);
}
