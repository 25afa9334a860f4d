import { extractMentions } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { notifyRiders, withdrawNotifications } from '../notifications/notificationService';
import { isVisibleRider } from '../visibility/visibilityConditions';
import { filterPostViewers } from './postVisibility';

/** A post, or one of its comments. */
interface MentionSource {
  postId: string;
  commentId: string | null;
  authorId: string;
  text: string;
  hidden: boolean;
}

/** Stores the mentions in `source.text` and notifies those of their riders who can see the post. */
export async function replaceMentions(
  context: ServerContext,
  transaction: Knex.Transaction,
  { postId, commentId, authorId, text, hidden }: MentionSource,
): Promise<void> {
  const sourceId = commentId ?? postId;
  const event = { type: 'mention', actorId: authorId, refId: postId, sourceId } as const;
  const mentions = await transaction('users')
    .whereIn('username', extractMentions(text))
    .where(isVisibleRider(authorId, 'users.id'))
    .select<{ mentionedUserId: string }[]>('id as mentionedUserId', 'username as writtenUsername');
  const userIds = mentions.map(({ mentionedUserId }) => mentionedUserId);

  await transaction('mentions').where({ sourceId }).whereNotIn('mentionedUserId', userIds).delete();
  // A rider who is still mentioned gets the notification back with the new text, and no second push.
  await withdrawNotifications(context, transaction, event);
  if (userIds.length === 0) return;

  const createdAt = context.clock.now();
  await transaction('mentions')
    .insert(mentions.map((mention) => ({ ...mention, postId, commentId, createdAt })))
    .onConflict(['sourceId', 'mentionedUserId'])
    .merge(['writtenUsername']);
  if (hidden) return;

  const recipientIds = await filterPostViewers(transaction, postId, userIds);
  await notifyRiders(context, transaction, { ...event, recipientIds, detail: text });
}
