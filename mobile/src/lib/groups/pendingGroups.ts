import { applyMemberAction, type Group, type GroupRider, type ListedGroup } from '@kelok/core';

import { indexById } from '@/lib/indexById';
import type { Photo } from '@/lib/media/photo';
import { selectEntries, type OutboxEntry } from '@/lib/outbox/outboxEntry';

import {
  changeMemberOperation,
  createGroupOperation,
  deleteGroupOperation,
  updateGroupOperation,
  type GroupDraft,
} from './groupOperations';

/** The cover of an unsent write is a file on this phone. */
type WithLocalCover<Fields> = Omit<Fields, 'coverUrl'> & { coverUrl: Photo | null };
export type GroupItem = WithLocalCover<ListedGroup>;
export type GroupDetail = WithLocalCover<Group>;

function convertDraft({
  photos,
  ...fields
}: GroupDraft): WithLocalCover<Omit<GroupDraft, 'photos'>> {
  return { ...fields, coverUrl: photos[0] ?? null };
}

/** Returns the groups whose creation is waiting to be sent, newest first. */
export function listPendingGroups(entries: readonly OutboxEntry[]): GroupDetail[] {
  return selectEntries(entries, createGroupOperation)
    .map(({ payload }): GroupDetail => ({
      ...convertDraft(payload.draft),
      id: payload.groupId,
      memberCount: 1,
      membership: { state: 'active', role: 'admin' },
      threadId: null,
      invite: null,
      requestCount: 0,
      isLastAdmin: true,
      hidden: false,
    }))
    .reverse();
}

/** Applies unsent edits and deletions, and removes repeated ids. A refused deletion rolls back. */
export function applyPendingGroupChanges<Item extends GroupItem>(
  groups: readonly Item[],
  entries: readonly OutboxEntry[],
): Item[] {
  const groupById = indexById(groups);
  for (const { payload } of selectEntries(entries, updateGroupOperation)) {
    const group = groupById.get(payload.groupId);
    if (group) groupById.set(group.id, { ...group, ...convertDraft(payload.draft) });
  }
  for (const { payload, failure } of selectEntries(entries, deleteGroupOperation)) {
    if (!failure) groupById.delete(payload.groupId);
  }
  return [...groupById.values()];
}

/** Applies an admin's unsent actions. A refused action rolls back. */
export function applyPendingMemberChanges(
  groupId: string,
  riders: readonly GroupRider[],
  entries: readonly OutboxEntry[],
): GroupRider[] {
  const riderById = indexById(riders);
  for (const { payload, failure } of selectEntries(entries, changeMemberOperation)) {
    const rider = riderById.get(payload.userId);
    if (!rider || failure || payload.groupId !== groupId) continue;
    const membership = applyMemberAction(rider.membership, payload.action);
    riderById.set(rider.id, { ...rider, membership });
  }
  return [...riderById.values()];
}
