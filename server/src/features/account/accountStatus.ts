import { ApiError } from '../../http/ApiError';
import type { UserRow } from './userQueries';

type UserStatus = Pick<UserRow, 'status' | 'suspendedUntil'>;

/** Returns null when there is no suspension at `now`: one ends by its date, with no job. */
export function getSuspensionEnd({ status, suspendedUntil }: UserStatus, now: Date): Date | null {
  return status === 'suspended' && suspendedUntil && suspendedUntil > now ? suspendedUntil : null;
}

export function assertNotSuspended(user: UserStatus, now: Date): void {
  const suspendedUntil = getSuspensionEnd(user, now)?.toISOString();
  if (suspendedUntil) {
    throw new ApiError('account_suspended', `the account is suspended until ${suspendedUntil}`, {
      suspendedUntil,
    });
  }
}

export function assertNotBanned(user: UserStatus): void {
  if (user.status === 'banned') throw new ApiError('account_banned', 'the account is banned');
}
