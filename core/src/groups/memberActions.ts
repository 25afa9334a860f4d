import type { GroupMembership, MembershipState } from './groupSchemas';

export const MEMBER_ACTIONS = [
  'invite',
  'cancelInvitation',
  'approve',
  'decline',
  'promote',
  'demote',
  'remove',
  'readmit',
] as const;
export type MemberAction = (typeof MEMBER_ACTIONS)[number];

const MEMBER: GroupMembership = { state: 'active', role: 'member' };
const ADMIN: GroupMembership = { state: 'active', role: 'admin' };
const INVITED: GroupMembership = { state: 'invited', role: 'member' };
const REMOVED: GroupMembership = { state: 'removed', role: 'member' };

type Transitions = Partial<Record<MembershipState | 'none', GroupMembership | null>>;

const TRANSITIONS: Record<MemberAction, Transitions> = {
  invite: { none: INVITED, removed: INVITED, requested: MEMBER },
  cancelInvitation: { invited: null },
  approve: { requested: MEMBER },
  decline: { requested: null },
  promote: { active: ADMIN },
  demote: { active: MEMBER },
  // From every state, so that a member cannot escape a removal by leaving first.
  remove: { active: REMOVED, none: REMOVED, requested: REMOVED, invited: REMOVED },
  readmit: { removed: null },
};

/**
 * Returns a rider's membership after an admin's action. An action that does not fit the state changes
 * nothing, because it can arrive twice, or after another admin has acted.
 */
export function applyMemberAction(
  membership: GroupMembership | null,
  action: MemberAction,
): GroupMembership | null {
  const nextMembership = TRANSITIONS[action][membership?.state ?? 'none'];
  return nextMembership === undefined ? membership : nextMembership;
}
