import type { AuthoredText, MentioningPost, Post, PostComment, RiderSummary } from '@kelok/core';

import { removeGroupPostOperation } from '@/lib/groups/groupOperations';
import { indexById } from '@/lib/indexById';
import { selectEntries, type OutboxEntry } from '@/lib/outbox/outboxEntry';
import { setBlockedOperation } from '@/lib/riders/relationshipOperations';

import {
  createCommentOperation,
  deleteCommentOperation,
  updateCommentOperation,
} from './commentOperations';
import type { PostDraft } from './postDraft';
import { createPostOperation, deletePostOperation, updatePostOperation } from './postOperations';

export interface ListedPost extends Post, Partial<Pick<MentioningPost, 'mentioningComment'>> {
  /** The content of an unsent write, which is shown in place of the server's. */
  draft?: PostDraft;
}

/** Returns what a post shows now, as the composer would hold it. */
export function getPostContent({ draft, text, photoUrls, ride, group }: ListedPost): PostDraft {
  return draft ?? { text, photos: photoUrls, rideId: ride?.id ?? null, group };
}

const UNSENT_TEXT_FIELDS = { mentions: [], hidden: false, isRemoved: false, isEdited: false };

/** A block takes effect on this phone at once, also while it waits for a signal. */
function removeBlockedAuthors<Item extends AuthoredText>(
  items: Iterable<Item>,
  entries: readonly OutboxEntry[],
): Item[] {
  const blocks = selectEntries(entries, setBlockedOperation).filter(({ failure }) => !failure);
  const isBlockedById = new Map(blocks.map(({ payload }) => [payload.userId, payload.isBlocked]));
  return [...items].filter(({ author }) => !isBlockedById.get(author.id));
}

/** Returns the posts that are waiting to be sent, newest first. */
export function listPendingPosts(
  entries: readonly OutboxEntry[],
  author: RiderSummary,
): ListedPost[] {
  return selectEntries(entries, createPostOperation)
    .map(({ payload: { postId, draft, createdAt } }) => ({
      ...UNSENT_TEXT_FIELDS,
      id: postId,
      author,
      createdAt,
      draft,
      text: draft.text,
      hashtags: [],
      photoUrls: [],
      ride: null,
      group: draft.group,
      likeCount: 0,
      isLiked: false,
      commentCount: 0,
    }))
    .reverse();
}

/** Applies unsent edits, deletions and blocks, and removes repeated ids. Others keep their identity. */
export function applyPendingPostChanges(
  posts: readonly ListedPost[],
  entries: readonly OutboxEntry[],
): ListedPost[] {
  const postById = indexById(posts);
  for (const { payload } of selectEntries(entries, updatePostOperation)) {
    const post = postById.get(payload.postId);
    if (post) postById.set(post.id, { ...post, draft: payload.draft });
  }
  for (const { payload } of selectEntries(entries, deletePostOperation)) {
    postById.delete(payload.postId);
  }
  for (const { payload, failure } of selectEntries(entries, removeGroupPostOperation)) {
    if (!failure) postById.delete(payload.postId);
  }
  return removeBlockedAuthors(postById.values(), entries);
}

/** `storedComments` are newest first, as the server lists them. The result is oldest first. */
export function mergePendingComments(
  storedComments: readonly PostComment[],
  entries: readonly OutboxEntry[],
  postId: string,
  author: RiderSummary,
): PostComment[] {
  const commentById = indexById([...storedComments].reverse());
  for (const { payload } of selectEntries(entries, createCommentOperation)) {
    const { commentId: id, ...fields } = payload;
    if (payload.postId === postId && !commentById.has(id)) {
      commentById.set(id, { ...UNSENT_TEXT_FIELDS, ...fields, id, author });
    }
  }
  for (const { payload } of selectEntries(entries, updateCommentOperation)) {
    const comment = commentById.get(payload.commentId);
    if (comment) commentById.set(comment.id, { ...comment, text: payload.text });
  }
  for (const { payload } of selectEntries(entries, deleteCommentOperation)) {
    commentById.delete(payload.commentId);
  }
  return removeBlockedAuthors(commentById.values(), entries);
}
