import {
  canReceiveLinks,
  createAlertText,
  createOverdueText,
  createResolutionText,
  OVERDUE_DELAY_MS,
} from '@kelok/core';

import type { ServerContext } from '../../context';
import { getUser } from '../account/userQueries';
import type { AlertMessageRow } from './alertMessageQueries';
import { getAlert, getAlertPosition } from './alertQueries';
import { recordAttemptResult } from './attemptResults';
import { createReportUrl } from './deliveryReports';

/** Runs for each attempt, so that a retry carries the newest position. */
async function createMessageText(
  { db, clock }: ServerContext,
  { alertId, purpose, language, phoneE164 }: AlertMessageRow,
): Promise<string> {
  const alert = await getAlert(db, alertId);
  const username = (await getUser(db, alert.userId)).username ?? '';
  if (purpose === 'resolution') return createResolutionText(username, language);

  const { test, utcOffsetMinutes } = alert;
  const createdAtMs = alert.createdAt.getTime();
  const facts = { username, utcOffsetMinutes, position: getAlertPosition(alert) };
  const options = { language, hasLink: purpose === 'link' || canReceiveLinks(phoneE164) };
  if (alert.kind !== 'overdue') return createAlertText({ ...facts, test, createdAtMs }, options);
  const arriveByMs = createdAtMs - OVERDUE_DELAY_MS;
  return createOverdueText({ ...facts, arriveByMs, nowMs: clock.now().getTime() }, options);
}

/** Makes the attempt that `claimDueMessages` started. */
export async function sendAlertMessage(
  context: ServerContext,
  message: AlertMessageRow,
): Promise<void> {
  const { alertId, id: messageId, attemptCount: attemptNumber } = message;
  const attempt = { alertId, messageId, attemptNumber };
  const reportUrl = createReportUrl(context.config, attempt);
  const state = await createMessageText(context, message)
    .then((text) => context.smsSender.sendSms({ to: message.phoneE164, text, reportUrl }))
    .catch((error: unknown) => {
      context.logger.error({ err: error, ...attempt }, 'SMS attempt failed');
      return 'failed' as const;
    });
  await recordAttemptResult(context, { ...attempt, state, source: 'reply' });
}
