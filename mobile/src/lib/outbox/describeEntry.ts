import { z } from 'zod';

import type { OutboxEntry } from './outboxEntry';

/** The payload fields that hold what a rider wrote, the most telling first. */
const TEXT_FIELDS = ['title', 'name', 'text', 'body', 'message', 'model'];
const recordSchema = z.record(z.string(), z.unknown());

export function getOperationLabelKey(type: string): string {
  return `outbox.operations.${type}`;
}

/** Returns the text that tells `entry` from others of its type, at any depth of its payload. */
export function findEntryText({ payload }: Pick<OutboxEntry, 'payload'>): string | undefined {
  const fields = recordSchema.safeParse(payload).data ?? {};
  const candidates = [
    ...TEXT_FIELDS.map((name) => fields[name]),
    ...Object.values(fields).map((value) => findEntryText({ payload: value })),
  ];
  return candidates.find((value): value is string => typeof value === 'string' && value !== '');
}
