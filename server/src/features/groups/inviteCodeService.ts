import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { generateInviteCode } from './generateInviteCode';
import { assertGroupAdmin, type GroupMemberKey } from './groupAccess';

const ACCOUNT_LIMIT: RateLimit = { name: 'invite-code', maxCount: 20, windowS: 3600 };
/** Higher, because a carrier puts many riders behind one address. */
const ADDRESS_LIMIT: RateLimit = { name: 'invite-code-address', maxCount: 300, windowS: 3600 };

/** Returns the id of the group that has `inviteCode`. Every call counts as a guess. */
export async function resolveInviteCode(
  { db, rateLimiter }: ServerContext,
  caller: { userId: string; ipAddress: string },
  inviteCode: string,
): Promise<string> {
  await rateLimiter.consume(ACCOUNT_LIMIT, caller.userId);
  await rateLimiter.consume(ADDRESS_LIMIT, caller.ipAddress);
  const [groupId] = await db('groups').where({ inviteCode }).pluck<string[]>('id');
  if (!groupId) throw new ApiError('invite_code_not_found', 'no group has this code');
  return groupId;
}

export async function regenerateInviteCode(
  { db }: ServerContext,
  admin: GroupMemberKey,
): Promise<void> {
  const { groupId } = admin;
  await assertGroupAdmin(db, admin);
  const inviteCode = await generateInviteCode(db);
  await db('groups').where({ id: groupId }).update({ inviteCode });
}
