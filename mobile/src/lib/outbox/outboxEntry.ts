import { z } from 'zod';

import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';

export const outboxEntrySchema = z.object({
  version: z.literal(1),
  /** Increases with each entry; it is also the entry's identifier and file name. */
  sequence: z.int(),
  type: z.string(),
  /** Entries with the same value are sent first in, first out. */
  resourceId: z.string(),
  payload: z.unknown(),
  /** Makes the earlier entries of its resource obsolete. */
  isReplacement: z.boolean().optional(),
  /** Set when the server refused the entry, which then waits for Retry or Discard. */
  failure: z.object({ code: z.string(), details: z.record(z.string(), z.unknown()) }).nullable(),
});

export type OutboxEntry<Payload = unknown> = z.infer<typeof outboxEntrySchema> & {
  payload: Payload;
};

/** One kind of write. `type` and the shape of `Payload` are stored, so later releases must read them. */
export interface OutboxOperation<Payload = unknown> {
  type: string;
  /** Sends the write and puts its result in the query cache. It can run more than once. */
  send(payload: Payload, context: RuntimeContext): Promise<void>;
  /** Deletes the files of an entry that will never be sent. */
  discard?(payload: Payload, context: RuntimeContext): Promise<void>;
}

export function selectEntries<Payload>(
  entries: readonly OutboxEntry[],
  operation: OutboxOperation<Payload>,
): OutboxEntry<Payload>[] {
  return entries.filter((entry): entry is OutboxEntry<Payload> => entry.type === operation.type);
}
