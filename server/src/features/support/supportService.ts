import type { SupportRequest } from '@kelok/core';

import type { ServerContext } from '../../context';
import { insertOnce } from '../../db/insertOnce';
import type { RateLimit } from '../../http/RateLimiter';
import type { JobDefinition } from '../../jobs/JobQueue';
import { getUser } from '../account/userQueries';

const SUPPORT_LIMIT: RateLimit = { name: 'support-request', maxCount: 10, windowS: 3600 };

type SupportRequestRow = SupportRequest & { userId: string; createdAt: Date };

export const sendSupportMailJob: JobDefinition<{ requestId: string }> = {
  name: 'send-support-mail',
  // The retries span more than a day, so that an outage of the mail server loses no message.
  queueOptions: { retryLimit: 16 },
  async handleJob({ db, config, mailSender }, { requestId }) {
    const request = await db<SupportRequestRow>('support_requests').where('id', requestId).first();
    if (!request) return;
    const user = await getUser(db, request.userId);
    await mailSender.sendMail({
      to: config.SUPPORT_EMAIL,
      replyTo: user.email,
      subject: `Kelok support: ${request.topic} from ${user.username ?? user.id}`,
      text: [
        `Account: ${user.id} (${user.status})`,
        `Language: ${user.language}`,
        `App: ${request.clientDescription}`,
        '',
        request.message,
      ].join('\n'),
    });
  },
};

export async function createSupportRequest(
  context: ServerContext,
  userId: string,
  request: SupportRequest,
): Promise<void> {
  await context.rateLimiter.consume(SUPPORT_LIMIT, userId);
  const row: SupportRequestRow = { ...request, userId, createdAt: context.clock.now() };
  await context.db.transaction(async (transaction) => {
    if (await insertOnce(transaction, 'support_requests', row, 'userId')) {
      await context.jobs.enqueue(transaction, sendSupportMailJob, { requestId: row.id });
    }
  });
}
