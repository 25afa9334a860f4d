import { randomUUID } from 'node:crypto';

import type { ServerContext } from '@kelok/server/context';
import { replacePushToken } from '@kelok/server/features/notifications/pushTokenQueries';

import type { TestUser } from './users';

/** Gives `user` a phone that receives pushes, and returns its token. */
export async function createPushToken({ db }: ServerContext, user: TestUser): Promise<string> {
  const token = randomUUID();
  await replacePushToken(db, user.sessionId, { platform: 'android', token });
  return token;
}
