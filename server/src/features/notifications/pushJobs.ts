import {
  ACTOR_PLACEHOLDER,
  getNotificationDefinition,
  NOTIFICATION_TEXTS,
  type Language,
  type PushDevice,
} from '@kelok/core';
import type { Knex } from 'knex';

import type { PushMessage } from '../../adapters/PushGateway';
import { calculateSha256 } from '../../cryptography';
import type { JobDefinition } from '../../jobs/JobQueue';
import { isActiveRider } from '../visibility/visibilityConditions';
import type { NotificationKey } from './notificationQueries';
import { buildPushDevicesQuery, deletePushTokens } from './pushTokenQueries';

export interface PendingPush {
  key: NotificationKey;
  detail: string;
  /** True when the push announces a row of `notifications`. */
  isStored: boolean;
  sessionIds: string[];
}

interface PushTarget extends PushDevice {
  sessionId: string;
  userId: string;
  language: Language;
  actorName: string | null;
}

/** Applies the rules again, because a block, a sign-out or a withdrawal can precede the job. */
async function listPushTargets(db: Knex, push: PendingPush): Promise<PushTarget[]> {
  const query = buildPushDevicesQuery(db, push.key)
    .whereRaw('sessions.id = any(?)', [push.sessionIds])
    .leftJoin('users as actor', 'actor.id', db.raw('?', [push.key.actorId]));
  if (push.key.actorId) query.whereNotNull('actor.id').where(isActiveRider('actor.id'));
  if (push.isStored) {
    query.whereIn(
      'users.id',
      db('notifications')
        .where({ ...push.key, withdrawn: false })
        .select('userId'),
    );
  }
  return query.select<PushTarget[]>(
    'token',
    'platform',
    'sessionId',
    'sessions.userId',
    'users.language',
    'actor.username as actorName',
  );
}

function createPushMessage({ key, detail }: PendingPush, target: PushTarget): PushMessage {
  const { type, refId, sourceId, actorId } = key;
  const { token, platform, userId, language, actorName } = target;
  const sentence = NOTIFICATION_TEXTS[type][language].replace(ACTOR_PLACEHOLDER, actorName ?? '');
  return {
    token,
    platform,
    ...(detail ? { title: sentence, body: detail } : { title: 'Kelok', body: sentence }),
    channel: getNotificationDefinition(type).channel,
    collapseId: calculateSha256(`${type} ${refId} ${sourceId} ${actorId}`).toString('base64url'),
    payload: { userId, type, refId },
  };
}

export const sendPushJob: JobDefinition<PendingPush> = {
  name: 'send-push',
  batchSize: 100,
  async handleJob({ db, jobs, pushGateway }, push) {
    const targets = await listPushTargets(db, push);
    const { deadTokens, retryableTokens } = await pushGateway.deliverPushes(
      targets.map((target) => createPushMessage(push, target)),
    );
    await deletePushTokens(db, deadTokens);
    if (retryableTokens.length === 0) return;
    if (retryableTokens.length === targets.length) {
      throw new Error(`all ${targets.length} pushes of type ${push.key.type} failed`);
    }
    // A new job for the failed phones alone, so that a retry does not ring the others again.
    const sessionIds = targets
      .filter(({ token }) => retryableTokens.includes(token))
      .map(({ sessionId }) => sessionId);
    await jobs.enqueue(db, selectPushJob(push.key), { ...push, sessionIds });
  },
};

const sendEmergencyPushJob: JobDefinition<PendingPush> = {
  ...sendPushJob,
  name: 'send-emergency-push',
};

/** Emergency pushes have a queue of their own, so that no backlog of others delays them. */
export function selectPushJob({ type }: NotificationKey): JobDefinition<PendingPush> {
  return getNotificationDefinition(type).channel === 'emergency'
    ? sendEmergencyPushJob
    : sendPushJob;
}

export const pushJobs = [sendPushJob, sendEmergencyPushJob];
