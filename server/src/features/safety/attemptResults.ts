import { canReceiveLinks, isSmsSent, type SmsState } from '@kelok/core';
import { addSeconds } from 'date-fns';

import type { ServerContext } from '../../context';
import {
  findAlertMessage,
  insertAlertMessages,
  updateAlertMessages,
  type AlertMessageRow,
} from './alertMessageQueries';
import { lockAlert } from './alertQueries';
import { refreshAlertState } from './alertTransitions';

const FAST_RETRIES = { count: 3, delayS: 20 };
/** A further hour of retries, because a rider who cannot tap cannot use the composer either. */
const SLOW_RETRIES = { count: 30, delayS: 120 };

export interface Attempt {
  alertId: string;
  messageId: string;
  attemptNumber: number;
}

interface AttemptResult extends Attempt {
  state: Exclude<SmsState, 'pending'>;
  /** `reply` is the gateway's answer to the submission; `report` is a later delivery report. */
  source: 'reply' | 'report';
}

/** The reply and the reports of all attempts can arrive in any order, and more than once. */
function isNewResult(message: AlertMessageRow, { state, attemptNumber }: AttemptResult): boolean {
  if (message.state === 'delivered') return false;
  if (state === 'delivered') return true;
  if (attemptNumber !== message.attemptCount) return false;
  if (message.leasedUntil) return true;
  return state === 'failed' ? message.state !== 'failed' : message.state === 'queued';
}

function getRetryTime({ state, source, attemptNumber }: AttemptResult, now: Date): Date | null {
  if (state !== 'failed') return null;
  if (attemptNumber <= FAST_RETRIES.count) return addSeconds(now, FAST_RETRIES.delayS);
  // An outage ends, whereas a number that the carrier keeps rejecting stays wrong.
  const canRetry = source === 'reply' && attemptNumber <= FAST_RETRIES.count + SLOW_RETRIES.count;
  return canRetry ? addSeconds(now, SLOW_RETRIES.delayS) : null;
}

export function recordAttemptResult(context: ServerContext, result: AttemptResult): Promise<void> {
  const { alertId, messageId, state } = result;
  return context.db.transaction(async (db) => {
    const alert = await lockAlert(db, alertId);
    const message = await findAlertMessage(db, messageId);
    if (!message || !isNewResult(message, result)) return;

    const now = context.clock.now();
    const isObsolete = alert.resolvedAt !== null && message.purpose !== 'resolution';
    const nextAttemptAt = isObsolete ? null : getRetryTime(result, now);
    await updateAlertMessages(db, { id: messageId }, { state, nextAttemptAt, leasedUntil: null });
    if (message.purpose !== 'alert') return;

    await refreshAlertState(db, alertId);
    if (isSmsSent(state) && !isObsolete && !canReceiveLinks(message.phoneE164)) {
      await insertAlertMessages(db, [message], { alertId, purpose: 'link', nextAttemptAt: now });
    }
  });
}
