import { expect, test } from 'vitest';

import { applyMemberAction, MEMBER_ACTIONS } from '../memberActions';

const createMembership = (state) => ({ state, role: 'member' });

test.each([null, createMembership('invited'), createMembership('removed')])(
  'no action makes a rider with membership %j active',
  (membership) => {
    const states = MEMBER_ACTIONS.map((action) => applyMemberAction(membership, action)?.state);

    expect(states).not.toContain('active');
  },
);

test.each([
  ['decline', 'active'],
  ['decline', 'removed'],
  ['cancelInvitation', 'active'],
  ['readmit', 'active'],
  ['invite', 'active'],
])('a late %s leaves the state %s unchanged', (action, state) => {
  expect(applyMemberAction(createMembership(state), action)).toEqual(createMembership(state));
});

test('inviting a rider who has requested to join approves the request', () => {
  expect(applyMemberAction(createMembership('requested'), 'invite').state).toBe('active');
});

test('a removal also applies to a rider who has just left', () => {
  expect(applyMemberAction(null, 'remove').state).toBe('removed');
});
