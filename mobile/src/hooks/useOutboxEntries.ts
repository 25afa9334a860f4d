import { useStore } from 'zustand';

import type { OutboxEntry } from '@/lib/outbox/outboxEntry';

import { useAccountRuntime } from './useAccount';

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useAccountRuntime().outbox.store, ({ entries }) => entries);
}

/** Returns the resource's oldest unsent write, which is the one being sent or the one that failed. */
export function useFirstOutboxEntry(resourceId: string): OutboxEntry | undefined {
  return useStore(useAccountRuntime().outbox.store, ({ entries }) =>
    entries.find((entry) => entry.resourceId === resourceId),
  );
}
