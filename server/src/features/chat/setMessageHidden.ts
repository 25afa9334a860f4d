import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { withdrawNotifications } from '../notifications/notificationService';
import { getUserIds, listRecipients } from './memberQueries';
import { findMessage, serializeMessage, updateMessage } from './messageQueries';

/** Hides a message from all but its sender, or restores it, on open sockets and in later syncs. */
export async function setMessageHidden(
  context: ServerContext,
  transaction: Knex,
  messageId: string,
  hidden: boolean,
): Promise<void> {
  const row = await findMessage(transaction, messageId);
  if (!row || row.hidden === hidden) return;

  const message = serializeMessage(context, await updateMessage(transaction, row, { hidden }));
  const { threadId, senderId, revision } = message;
  const userIds = getUserIds(await listRecipients(transaction, { threadId, userId: senderId }));
  const { realtime } = context;
  realtime.publish(transaction, hidden ? [senderId] : userIds, {
    type: 'message',
    threadId,
    message,
  });
  if (!hidden) return;

  const otherIds = userIds.filter((userId) => userId !== senderId);
  realtime.publish(transaction, otherIds, {
    type: 'message_removed',
    threadId,
    messageId,
    revision,
  });
  await withdrawNotifications(context, transaction, { refId: threadId, sourceId: messageId });
}
