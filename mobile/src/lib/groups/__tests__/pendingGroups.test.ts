import { expect, test } from '@jest/globals';

import {
  applyPendingGroupChanges,
  applyPendingMemberChanges,
  listPendingGroups,
} from '../pendingGroups';

const REFUSAL = { code: 'not_group_admin', details: {} };
const group = { id: 'group', name: 'Sunday Riders' };
const requester = { id: 'rider', membership: { state: 'requested', role: 'member' } };
const approval = { groupId: 'group', userId: 'rider', action: 'approve' };

function createEntry(type, payload, failure = null) {
  return { type: `group.${type}`, payload, failure };
}

test('a group is listed once while the reply to its creation is outstanding', () => {
  const entries = [createEntry('create', { groupId: 'group', draft: { photos: [] } })];

  const groups = applyPendingGroupChanges([...listPendingGroups(entries), group], entries);

  expect(groups).toEqual([group]);
});

test('an unsent edit shows at once', () => {
  const entry = createEntry('update', { groupId: 'group', draft: { name: 'Sunmori', photos: [] } });

  expect(applyPendingGroupChanges([group], [entry])).toMatchObject([{ name: 'Sunmori' }]);
});

test.each([
  ['an unsent deletion hides the group', null, []],
  ['a refused deletion restores the group', REFUSAL, [group]],
])('%s', (_name, failure, expected) => {
  const entry = createEntry('delete', { groupId: 'group' }, failure);

  expect(applyPendingGroupChanges([group], [entry])).toEqual(expected);
});

test.each([
  ['an unsent approval', 'active', createEntry('changeMember', approval)],
  ['a refused approval', 'requested', createEntry('changeMember', approval, REFUSAL)],
  [
    'an approval in another group',
    'requested',
    createEntry('changeMember', { ...approval, groupId: 'other' }),
  ],
])('after %s the state is %s', (_name, expectedState, entry) => {
  const [rider] = applyPendingMemberChanges('group', [requester], [entry]);

  expect(rider.membership.state).toBe(expectedState);
});
