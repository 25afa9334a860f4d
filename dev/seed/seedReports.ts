import type { ReportTarget } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';

import { createPastContext } from './createPastContext';
import { createSeedPhoto } from './factories/photos';
import { createComment, createPost } from './factories/posts';
import { createDecision, createReport } from './factories/reports';
import { createUser } from './factories/users';
import type { SeededRiders } from './seedRiders';

/** Adds the moderator, a past warning, and a queue with an overdue, a hidden and a recent case. */
export async function seedReports(context: ServerContext, riders: SeededRiders): Promise<void> {
  const createContext = (ageHours: number): ServerContext => createPastContext(context, ageHours);
  const moderator = await createUser(createContext(9000), {
    username: 'moderator',
    role: 'moderator',
  });
  const racer = await createUser(createContext(8000), { username: 'night_racer99' });
  const seller = await createUser(createContext(8000), {
    username: 'cheap_parts_asia',
    bio: 'Genuine parts 90% off. Deposit first, no meet-ups.',
  });

  const oldPost = await createPost(createContext(400), racer, {
    text: 'Who can beat 160 on the coast road?',
  });
  const oldTarget: ReportTarget = { targetType: 'post', targetId: oldPost.id };
  await createReport(createContext(398), riders.minh_cb500, oldTarget, 'dangerous');
  await createDecision(createContext(390), moderator, oldTarget, {
    type: 'warn',
    reason: 'dangerous',
  });

  const photo = await createSeedPhoto(context, racer, 'ride_wet_city');
  const post = await createPost(createContext(31), racer, {
    text: 'Race across Dragon Bridge on Saturday at midnight. No plates, winner takes the pot.',
    photoIds: [photo.id],
  });
  const postTarget: ReportTarget = { targetType: 'post', targetId: post.id };
  await createReport(createContext(30), riders.minh_cb500, postTarget, 'dangerous');
  await createReport(createContext(26), riders.linh_danang, postTarget, 'dangerous');

  const commentText = 'Racing exhausts 90% off today only. Send a deposit to reserve yours.';
  const comment = await createComment(createContext(7), seller, post, commentText);
  await createReport(createContext(6), riders.jun_rizal, {
    targetType: 'comment',
    targetId: comment.id,
  });
  await createReport(createContext(5), riders.jun_rizal, postTarget, 'other');
  const sellerTarget: ReportTarget = { targetType: 'user', targetId: seller.id };
  await createReport(createContext(1), riders.aina_kl, sellerTarget, 'scam');
}
