import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from '@/api/ApiClient';
import type { DeviceServices } from '@/device/DeviceServices';
import type { ChatSync } from '@/lib/chat/ChatSync';
import type { EmergencyContactCache } from '@/lib/safety/EmergencyContactCache';
import type { AccountFileStore } from '@/storage/AccountFileStore';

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

export interface OutboxContext {
  accountId: string;
  services: DeviceServices;
  api: ApiClient;
  queryClient: QueryClient;
  files: AccountFileStore;
  emergencyContacts: EmergencyContactCache;
  chat: ChatSync;
}

/** One kind of write. `type` and the shape of `Payload` are stored, so later releases must read them. */
export interface OutboxOperation<Payload = unknown> {
  type: string;
  /** Sends the write and puts its result in the query cache. It can run more than once. */
  send(payload: Payload, context: OutboxContext): Promise<void>;
  /** Deletes the files of an entry that will never be sent. */
  discard?(payload: Payload, context: OutboxContext): Promise<void>;
}

export function selectEntries<Payload>(
  entries: readonly OutboxEntry[],
  operation: OutboxOperation<Payload>,
): OutboxEntry<Payload>[] {
  return entries.filter((entry): entry is OutboxEntry<Payload> => entry.type === operation.type);
}
