import type { ServerContext } from '../context';
import { assertNotBanned, assertNotSuspended } from '../features/account/accountStatus';
import {
  findViewerByToken,
  isDeletedAccountToken,
  type Viewer,
} from '../features/auth/sessionQueries';
import { ApiError } from './ApiError';

/**
 * - `public`: anyone.
 * - `signedIn`: any account that is not banned, also a suspended one.
 * - `contributor`: has a username and is not suspended; for writes that other riders see.
 * - `moderator`: a contributor with the moderator role.
 */
export type Access = 'public' | 'signedIn' | 'contributor' | 'moderator';

export async function authorizeToken(
  context: ServerContext,
  token: string | undefined,
  access: Exclude<Access, 'public'>,
): Promise<Viewer> {
  const viewer = token ? await findViewerByToken(context.db, token) : undefined;
  if (!viewer) {
    const isAccountDeleted = !!token && (await isDeletedAccountToken(context.db, token));
    const details = isAccountDeleted ? { isAccountDeleted } : {};
    throw new ApiError('unauthenticated', 'the session token is missing or revoked', details);
  }
  assertAccess(viewer, access, context.clock.now());
  return viewer;
}

export function assertAccess(viewer: Viewer, access: Exclude<Access, 'public'>, now: Date): void {
  assertNotBanned(viewer);
  if (access === 'signedIn') return;

  assertNotSuspended(viewer, now);
  if (viewer.username === null) throw new ApiError('profile_incomplete', 'username is not set');
  if (access === 'moderator' && viewer.role !== 'moderator') {
    throw new ApiError('forbidden', `role is ${viewer.role}; the route requires moderator`);
  }
}
