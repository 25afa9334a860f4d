import type { AlertDelivery } from '@kelok/core';
import { addMilliseconds } from 'date-fns';
import type { Knex } from 'knex';

import { SMS_TIMEOUT_MS } from '../../adapters/SmsSender';

/** Outlasts a send, so that only the messages of a dead process are claimed a second time. */
const LEASE_DURATION_MS = SMS_TIMEOUT_MS + 2000;
const CLAIM_BATCH_SIZE = 50;

export interface AlertMessageRow extends AlertDelivery {
  id: string;
  alertId: string;
  /**
   * - `alert`: the first text, whose result is the contact's result.
   * - `link`: the map link, for a contact whose first text had none.
   * - `position`: a fresh position, after a first text with an old one or none.
   * - `resolution`: the rider is fine.
   */
  purpose: 'alert' | 'link' | 'position' | 'resolution';
  attemptCount: number;
  /** Null when no further attempt is planned. */
  nextAttemptAt: Date | null;
  /** Set from the start of an attempt until its first result. */
  leasedUntil: Date | null;
}

/** Does nothing for a recipient who already has a message with this purpose. */
export async function insertAlertMessages(
  db: Knex,
  recipients: readonly Omit<AlertDelivery, 'state'>[],
  columns: Pick<AlertMessageRow, 'alertId' | 'purpose' | 'nextAttemptAt'>,
): Promise<void> {
  if (recipients.length === 0) return;
  await db('alert_messages')
    .insert(
      recipients.map(({ name, phoneE164, language }) => ({
        ...columns,
        name,
        phoneE164,
        language,
      })),
    )
    .onConflict(['alertId', 'phoneE164', 'purpose'])
    .ignore();
}

export async function listAlertMessages(db: Knex, alertIds: string[]): Promise<AlertMessageRow[]> {
  return db<AlertMessageRow>('alert_messages')
    .whereIn('alertId', alertIds)
    .orderBy(['name', 'phoneE164']);
}

/** Returns one message per recipient. */
export async function listFirstMessages(db: Knex, alertId: string): Promise<AlertMessageRow[]> {
  return db<AlertMessageRow>('alert_messages').where({ alertId, purpose: 'alert' });
}

export async function findAlertMessage(
  db: Knex,
  messageId: string,
): Promise<AlertMessageRow | undefined> {
  return db<AlertMessageRow>('alert_messages').where({ id: messageId }).first();
}

export async function updateAlertMessages(
  db: Knex,
  key: { id: string } | { alertId: string },
  changes: Partial<AlertMessageRow>,
): Promise<void> {
  await db('alert_messages').where(key).update(changes);
}

/**
 * Starts an attempt of each due message that no other process is sending. The join omits the
 * messages of a locked alert, whose results would each hold a connection until the lock ends.
 */
export async function claimDueMessages(db: Knex, now: Date): Promise<AlertMessageRow[]> {
  const dueIds = db('alert_messages')
    .join('safety_alerts', 'safety_alerts.id', 'alertId')
    .where('nextAttemptAt', '<=', now)
    .where((lease) => lease.whereNull('leasedUntil').orWhere('leasedUntil', '<=', now))
    .orderBy(['attemptCount', 'nextAttemptAt'])
    .limit(CLAIM_BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .select('alert_messages.id');
  return db('alert_messages')
    .whereIn('id', dueIds)
    .update({
      leasedUntil: addMilliseconds(now, LEASE_DURATION_MS),
      attemptCount: db.raw('"attemptCount" + 1'),
    })
    .returning<AlertMessageRow[]>('*');
}
