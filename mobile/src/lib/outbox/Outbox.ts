import { createStore } from 'zustand';

import { hasErrorCode, isTransientError, RequestError } from '@/api/RequestError';
import { calculateBackoffMs } from '@/lib/calculateBackoffMs';
import { describeError } from '@/lib/describeError';
import { logError } from '@/lib/logError';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';
import { OutboxStorage } from '@/storage/OutboxStorage';

import type { OutboxEntry, OutboxOperation } from './outboxEntry';

interface Backoff {
  failureCount: number;
  retryAtMs: number;
  cancelTimer: () => void;
}

/** Stores each write on the phone, then sends it until the server accepts or refuses it. */
export class Outbox {
  readonly store = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  private readonly storage: OutboxStorage;
  private readonly sendingResourceIds = new Set<string>();
  private readonly backoffByResourceId = new Map<string, Backoff>();
  private lastSequence = 0;
  private isEnabled = false;

  constructor(
    private readonly context: RuntimeContext,
    private readonly operations: readonly OutboxOperation[],
  ) {
    this.storage = new OutboxStorage(context.files);
  }

  async restore(): Promise<void> {
    const { entries, lastSequence } = await this.storage.readEntries();
    this.lastSequence = lastSequence;
    this.store.setState({ entries });
    for (const entry of entries) if (entry.isReplacement) await this.discardEarlierEntries(entry);
  }

  /** Entries are stored at any time, but sent only while enabled, that is, signed in. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.sendAllEntries();
  }

  /** Resolves once the entry is on disk. Overlapping calls keep their order, as the writes do. */
  async enqueue<Payload>(
    operation: OutboxOperation<Payload>,
    resourceId: string,
    payload: Payload,
  ): Promise<void> {
    await this.addEntry({ type: operation.type, resourceId, payload });
    this.sendDueEntries();
  }

  /** Discards the resource's earlier entries only once the new one is stored, so a kill loses neither. */
  async enqueueReplacement<Payload>(
    operation: OutboxOperation<Payload>,
    resourceId: string,
    payload: Payload,
  ): Promise<void> {
    await this.discardEarlierEntries(
      await this.addEntry({ type: operation.type, resourceId, payload, isReplacement: true }),
    );
    this.sendDueEntries();
  }

  listEntries(resourceId: string): OutboxEntry[] {
    return this.store.getState().entries.filter((entry) => entry.resourceId === resourceId);
  }

  /** `entry` replaces the stored one, so it can carry a corrected payload. */
  async retryEntry(entry: OutboxEntry): Promise<void> {
    await this.replaceEntry({ ...entry, failure: null });
    this.sendAllEntries();
  }

  /** The later entries of its resource, which it may have held up, are then sent. */
  async discardEntry(entry: OutboxEntry): Promise<void> {
    await this.removeEntry(entry);
    await this.getOperation(entry).discard?.(entry.payload, this.context);
    this.sendDueEntries();
  }

  /** Ends every backoff, for when the connection has returned. */
  sendAllEntries(): void {
    for (const backoff of this.backoffByResourceId.values()) backoff.cancelTimer();
    this.backoffByResourceId.clear();
    this.sendDueEntries();
  }

  sendDueEntries(): void {
    const nowMs = this.context.services.clock.now();
    for (const { resourceId } of this.store.getState().entries) {
      const retryAtMs = this.backoffByResourceId.get(resourceId)?.retryAtMs ?? nowMs;
      if (retryAtMs <= nowMs) void this.sendFirstEntry(resourceId);
    }
  }

  private async sendFirstEntry(resourceId: string): Promise<void> {
    const { isOnline } = this.context.services.status.getState();
    if (!this.isEnabled || !isOnline || this.sendingResourceIds.has(resourceId)) return;
    const [entry] = this.listEntries(resourceId);
    if (!entry || entry.failure) return;

    this.sendingResourceIds.add(resourceId);
    await this.sendEntry(entry).catch((error: unknown) =>
      logError(`cannot store the result of outbox entry ${entry.sequence}`, error),
    );
    this.sendingResourceIds.delete(resourceId);
    this.sendDueEntries();
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    try {
      await this.getOperation(entry).send(entry.payload, this.context);
    } catch (error) {
      // After a 401 the entry waits for the same rider to sign in again.
      if (isTransientError(error) || hasErrorCode(error, 'unauthenticated')) {
        return this.scheduleRetry(entry.resourceId, Number(error.details.retryAfterS ?? 0) * 1000);
      }
      if (!(error instanceof RequestError))
        logError(`outbox operation ${entry.type} failed`, error);
      return this.replaceEntry({ ...entry, failure: describeError(error) });
    }
    this.backoffByResourceId.delete(entry.resourceId);
    await this.removeEntry(entry);
  }

  private scheduleRetry(resourceId: string, minDelayMs: number): void {
    const { clock } = this.context.services;
    const previous = this.backoffByResourceId.get(resourceId);
    previous?.cancelTimer();
    const failureCount = (previous?.failureCount ?? 0) + 1;
    const delayMs = Math.max(minDelayMs, calculateBackoffMs(failureCount));
    this.backoffByResourceId.set(resourceId, {
      failureCount,
      retryAtMs: clock.now() + delayMs,
      cancelTimer: clock.startTimer(() => void this.sendFirstEntry(resourceId), delayMs),
    });
  }

  private getOperation({ type }: OutboxEntry): OutboxOperation {
    const operation = this.operations.find((candidate) => candidate.type === type);
    if (!operation) throw new Error(`outbox operation ${type} is not registered`);
    return operation;
  }

  private async addEntry(
    fields: Pick<OutboxEntry, 'type' | 'resourceId' | 'payload' | 'isReplacement'>,
  ): Promise<OutboxEntry> {
    const entry: OutboxEntry = {
      version: 1,
      sequence: ++this.lastSequence,
      ...fields,
      failure: null,
    };
    await this.storage.writeEntry(entry);
    this.store.setState(({ entries }) => ({ entries: [...entries, entry] }));
    return entry;
  }

  private async discardEarlierEntries({ resourceId, sequence }: OutboxEntry): Promise<void> {
    const earlierEntries = this.listEntries(resourceId).filter(
      (entry) => entry.sequence < sequence,
    );
    await Promise.all(earlierEntries.map((entry) => this.discardEntry(entry)));
  }

  /** Does nothing for an entry that was discarded while it was being sent. */
  private async replaceEntry(replacement: OutboxEntry): Promise<void> {
    const entries = this.store
      .getState()
      .entries.map((entry) => (entry.sequence === replacement.sequence ? replacement : entry));
    if (!entries.includes(replacement)) return;
    this.store.setState({ entries });
    await this.storage.writeEntry(replacement);
  }

  private async removeEntry(removed: OutboxEntry): Promise<void> {
    this.store.setState(({ entries }) => ({
      entries: entries.filter(({ sequence }) => sequence !== removed.sequence),
    }));
    await this.storage.deleteEntry(removed);
  }
}
