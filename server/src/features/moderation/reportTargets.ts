import type { ReportTarget, ReportTargetType, StoredPhoto } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { buildMemberThreadsQuery } from '../chat/memberQueries';
import { setMessageHidden } from '../chat/setMessageHidden';
import { buildVisibleCommentsQuery } from '../feed/commentQueries';
import { isVisiblePost } from '../feed/postVisibility';
import { buildVisibleListingsQuery } from '../market/listingQueries';
import { publishListingChange } from '../market/publishListingChange';
import { withdrawNotifications } from '../notifications/notificationService';
import { isActiveRider, isVisibleContent, isVisibleRide } from '../visibility/visibilityConditions';

/** What a target said when it was reported. */
export interface Snapshot {
  text: string;
  photos: StoredPhoto[];
}

interface TargetRow {
  authorId: string;
  text: string;
  photos?: StoredPhoto[] | StoredPhoto | null;
}

interface TargetDefinition {
  /** Gives the `TargetRow`, if the viewer can see it. */
  buildQuery(db: Knex, viewerId: string, id: string): Knex.QueryBuilder;
  /** Absent for a target that is never hidden. */
  setHidden?(context: ServerContext, transaction: Knex, id: string, hidden: boolean): Promise<void>;
}

const TARGET_DEFINITIONS: Record<ReportTargetType, TargetDefinition> = {
  post: {
    buildQuery(db, viewerId, id) {
      const rideTitle = db('rides')
        .where({ 'rides.id': db.ref('posts.rideId'), 'rides.userId': db.ref('posts.authorId') })
        .where(isVisibleRide(viewerId))
        .select('title');
      return db('posts')
        .where({ id })
        .where(isVisiblePost(viewerId))
        .select('authorId', 'photos')
        .select(db.raw(`concat_ws(E'\\n', nullif(text, ''), ?) as text`, [rideTitle]));
    },
    async setHidden(context, transaction, id, hidden) {
      await transaction('posts').where({ id }).update({ hidden });
      if (hidden) await withdrawNotifications(context, transaction, { refId: id });
    },
  },
  comment: {
    buildQuery: (db, viewerId, id) =>
      buildVisibleCommentsQuery(db, viewerId)
        .where('comments.id', id)
        .select('comments.authorId', 'comments.text'),
    async setHidden(context, transaction, id, hidden) {
      const [source] = await transaction('comments')
        .where({ id })
        .update({ hidden })
        .returning<{ refId: string; sourceId: string }[]>(['postId as refId', 'id as sourceId']);
      if (source && hidden) await withdrawNotifications(context, transaction, source);
    },
  },
  listing: {
    buildQuery: (db, viewerId, id) =>
      buildVisibleListingsQuery(db, viewerId)
        .where({ id })
        .select('sellerId as authorId', 'photos')
        .select(db.raw(`concat_ws(E'\\n', title, "placeName", nullif(description, '')) as text`)),
    async setHidden(context, transaction, id, hidden) {
      await transaction('listings').where({ id }).update({ hidden });
      await publishListingChange(context, transaction, id);
    },
  },
  message: {
    buildQuery: (db, viewerId, id) =>
      buildMemberThreadsQuery(db, viewerId)
        .join('messages', 'messages.threadId', 'threads.id')
        .where('messages.id', id)
        .where(isVisibleContent(viewerId, 'messages.senderId', 'messages.hidden'))
        .select('senderId as authorId', 'body as text', 'messages.photo as photos'),
    setHidden: setMessageHidden,
  },
  group: {
    buildQuery(db, _viewerId, id) {
      // Answers for the group once its last editor's account is deleted.
      const firstAdminId = db('group_members')
        .where({ groupId: id, role: 'admin' })
        .orderBy('stateChangedAt')
        .limit(1)
        .select('userId');
      return db('groups')
        .where({ id })
        .select(db.raw('coalesce("editorId", ?) as "authorId"', [firstAdminId]), 'cover as photos')
        .select(
          db.raw(
            `concat_ws(E'\\n', name, nullif("locationText", ''), nullif(description, '')) as text`,
          ),
        );
    },
    async setHidden(_context, transaction, id, hidden) {
      await transaction('groups').where({ id }).update({ hidden });
    },
  },
  // Any block is ignored, so that a rider cannot escape a report by blocking first.
  user: {
    buildQuery: (db, _viewerId, id) =>
      db('users')
        .where({ id })
        .where(isActiveRider('users.id'))
        .select('id as authorId', 'avatar as photos')
        .select(
          db.raw(
            `concat_ws(E'\\n', username, nullif("locationText", ''), nullif(bio, '')) as text`,
          ),
        ),
  },
};

/** Returns undefined when the target does not exist or the reporter may not see it. */
export async function findReportedContent(
  db: Knex,
  reporterId: string,
  { targetType, targetId }: ReportTarget,
): Promise<{ authorId: string; snapshot: Snapshot } | undefined> {
  // The report can arrive after the reporter's own block of the author. This CTE shadows the table
  // for the visibility conditions, which then see only the blocks against the reporter.
  const [row]: TargetRow[] = await TARGET_DEFINITIONS[targetType]
    .buildQuery(db, reporterId, targetId)
    .with('blocks', db('blocks').where({ blockedId: reporterId }));
  if (!row) return undefined;
  return {
    authorId: row.authorId,
    snapshot: { text: row.text, photos: [row.photos ?? []].flat() },
  };
}

export function canHideTarget({ targetType }: ReportTarget): boolean {
  return TARGET_DEFINITIONS[targetType].setHidden !== undefined;
}

export async function setTargetHidden(
  context: ServerContext,
  transaction: Knex,
  { targetType, targetId }: ReportTarget,
  hidden: boolean,
): Promise<void> {
  await TARGET_DEFINITIONS[targetType].setHidden?.(context, transaction, targetId, hidden);
}
