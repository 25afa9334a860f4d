import type { Outbox } from './Outbox';
import { selectEntries, type OutboxOperation } from './outboxEntry';

/** The operations that write a resource's content. The payload of `create` includes that of `update`. */
export interface ContentOperations<Edit> {
  create: OutboxOperation<NoInfer<Edit>>;
  update: OutboxOperation<Edit>;
}

/** An edit of refused content replaces that content, behind which it would never be sent. */
export async function enqueueEdit<Edit>(
  outbox: Outbox,
  { create, update }: ContentOperations<Edit>,
  resourceId: string,
  edit: Edit,
): Promise<void> {
  const entries = outbox.listEntries(resourceId);
  const contentEntries = [...selectEntries(entries, create), ...selectEntries(entries, update)];
  if (!contentEntries[0]?.failure) return outbox.enqueue(update, resourceId, edit);
  await Promise.all(
    contentEntries.map((entry) =>
      outbox.retryEntry({ ...entry, payload: { ...entry.payload, ...edit } }),
    ),
  );
}
