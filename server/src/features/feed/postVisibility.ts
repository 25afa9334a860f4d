import type { Knex } from 'knex';

import { isReadableGroup } from '../visibility/groupVisibility';
import { isVisibleContent, type Condition } from '../visibility/visibilityConditions';

/** The one rule for who sees a row of `posts`. Lists, writes, reports and notifications use it. */
export function isVisiblePost(viewerId: string | Knex.Raw): Condition {
  return (query) =>
    query
      .modify(isVisibleContent(viewerId, 'posts.authorId', 'posts.hidden'))
      .where((audience) =>
        audience.whereNull('posts.groupId').orWhere(isReadableGroup(viewerId, 'posts.groupId')),
      );
}

/** Returns those of `userIds` who can see the post. An author who left a private group cannot. */
export function filterPostViewers(db: Knex, postId: string, userIds: string[]): Promise<string[]> {
  return db('users as recipient')
    .joinRaw('join posts on posts.id = ?', [postId])
    .whereIn('recipient.id', userIds)
    .where(isVisiblePost(db.ref('recipient.id')))
    .pluck<string[]>('recipient.id');
}

/** For a row of `comments` whose post is known to be visible. */
export function isVisibleComment(viewerId: string | Knex.Raw): Condition {
  return isVisibleContent(viewerId, 'comments.authorId', 'comments.hidden');
}
