import { randomInt } from 'node:crypto';

import { EMAIL_CODE_LENGTH, EMAIL_CODE_TTL_MINUTES } from '@kelok/core';
import { addMinutes, subDays } from 'date-fns';

import type { ServerContext } from '../../context';
import type { JobDefinition } from '../../jobs/JobQueue';
import { createEmailAuthId, findUserByAuthId, type UserRow } from '../account/userQueries';
import { createAccountExistsMail, createCodeMail, createNoPasswordMail } from './authMail';
import {
  deleteChallengesExpiredBefore,
  findChallenge,
  hashCode,
  replaceChallengeCode,
} from './challengeQueries';

/** A rider who signed up with Apple or Google would otherwise wait for a code that never comes. */
async function sendNoPasswordMail({ db, mailSender }: ServerContext, email: string): Promise<void> {
  const user = await db<UserRow>('users').where({ email, deletedAt: null }).first();
  if (user) await mailSender.sendMail({ to: email, ...createNoPasswordMail(user.language) });
}

/** The code is generated here and not by the request, so that no job row holds it in clear text. */
export const sendCodeJob: JobDefinition<{ challengeId: string }> = {
  name: 'send-email-code',
  async handleJob(context, { challengeId }) {
    const { db, clock, config, mailSender } = context;
    const challenge = await findChallenge(db, challengeId);
    if (!challenge) return;
    const { purpose, email, signUp } = challenge;
    const user = await findUserByAuthId(db, createEmailAuthId(email));
    if (signUp && user) {
      await mailSender.sendMail({ to: email, ...createAccountExistsMail(user.language) });
      return;
    }
    const recipient = signUp ?? user;
    if (!recipient) return sendNoPasswordMail(context, email);

    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
    await replaceChallengeCode(db, challengeId, {
      codeHash: hashCode(config, challengeId, code),
      expiresAt: addMinutes(clock.now(), EMAIL_CODE_TTL_MINUTES),
    });
    await mailSender.sendMail({ to: email, ...createCodeMail(recipient.language, purpose, code) });
  },
};

/** An expired challenge stays for a day, so that the rider can still ask for a new code. */
const purgeChallengesJob: JobDefinition = {
  name: 'purge-email-challenges',
  cron: '17 * * * *',
  handleJob: ({ db, clock }) => deleteChallengesExpiredBefore(db, subDays(clock.now(), 1)),
};

export const challengeJobs = [sendCodeJob, purgeChallengesJob];
