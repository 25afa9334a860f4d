import type { ServerContext } from '@kelok/server/context';
import { setPostLiked } from '@kelok/server/features/feed/likeService';

import { createPastContext } from './createPastContext';
import { createSeedPhoto } from './factories/photos';
import { createComment, createPost } from './factories/posts';
import type { TestUser } from './factories/users';
import { SAMPLE_POSTS, type SamplePost } from './samplePosts';
import type { SeededRiders } from './seedRiders';

const REACTION_INTERVAL_HOURS = 0.25;

export async function seedPost(
  context: ServerContext,
  riders: SeededRiders,
  { ageHours, text, pictures, hasRide, likeCount, comments = [], ...sample }: SamplePost,
  group?: { id: string; members: TestUser[] },
): Promise<void> {
  const author = riders[sample.author];
  const createReactionContext = (index: number): ServerContext =>
    createPastContext(context, ageHours - (index + 1) * REACTION_INTERVAL_HOURS);

  const photoIds: string[] = [];
  for (const subject of pictures)
    photoIds.push((await createSeedPhoto(context, author, subject)).id);
  const ride = await context
    .db('rides')
    .where({ userId: author.id })
    .orderBy('startedAt', 'desc')
    .first<{ id: string }>('id');
  const fields = { text, photoIds, rideId: hasRide ? ride.id : null, groupId: group?.id ?? null };
  const post = await createPost(createPastContext(context, ageHours), author, fields);

  const likers = (group?.members ?? Object.values(riders)).filter((rider) => rider !== author);
  for (const [index, liker] of likers.slice(-likeCount).entries()) {
    await setPostLiked(createReactionContext(index), liker.id, post.id, true);
  }
  for (const [index, [username, commentText]] of comments.entries()) {
    await createComment(createReactionContext(index), riders[username], post, commentText);
  }
}

export async function seedPosts(context: ServerContext, riders: SeededRiders): Promise<void> {
  for (const sample of SAMPLE_POSTS) await seedPost(context, riders, sample);
}
