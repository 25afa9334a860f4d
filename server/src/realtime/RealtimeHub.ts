import { SOCKET_CLOSE_CODES, type ServerEvent } from '@kelok/core';
import type { Knex } from 'knex';
import type { Logger } from 'pino';

import { runAfterCommit } from '../db/runAfterCommit';
import { NotifyChannel } from './NotifyChannel';
import { MAX_SOCKET_COUNT_PER_USER } from './socketLimits';

/** An authenticated socket of this process. */
export interface Subscriber {
  userId: string;
  sessionId: string;
  sendFrame(frame: Buffer): void;
  close(code: number): void;
}

type HubMessage =
  | { kind: 'event'; userIds: readonly string[]; event: ServerEvent }
  | { kind: 'disconnect'; userId: string; sessionId?: string };

/**
 * Reaches riders' sockets on every server process. Each method that takes `db` acts after that
 * transaction commits, or at once when `db` is not a transaction.
 */
export class RealtimeHub {
  /** Lets a socket detect a disconnect that arrived while its token was being checked. */
  disconnectCount = 0;
  private readonly subscribersByUserId = new Map<string, Subscriber[]>();
  private readonly channel: NotifyChannel<HubMessage>;

  constructor(databaseUrl: string, logger: Logger) {
    this.channel = new NotifyChannel(databaseUrl, logger, {
      handleMessage: (message) => this.handleMessage(message),
      // Reconnecting makes a client fetch the missed events and prove that its session survives.
      handleDisconnect: () => {
        for (const subscriber of [...this.subscribersByUserId.values()].flat()) {
          subscriber.close(SOCKET_CLOSE_CODES.unavailable);
        }
      },
    });
  }

  get isAvailable(): boolean {
    return this.channel.isConnected;
  }

  start(): Promise<void> {
    return this.channel.connect();
  }

  stop(): Promise<void> {
    return this.channel.close();
  }

  /** The caller applies the visibility rules to `userIds`. */
  publish(db: Knex, userIds: readonly string[], event: ServerEvent): void {
    if (userIds.length === 0) return;
    runAfterCommit(db, () => this.channel.send({ kind: 'event', userIds, event }));
  }

  /** For a change of password, status or role, and for deletion. A valid session reconnects. */
  disconnectUser(db: Knex, userId: string): void {
    runAfterCommit(db, () => this.channel.send({ kind: 'disconnect', userId }));
  }

  disconnectSession(db: Knex, userId: string, sessionId: string): void {
    runAfterCommit(db, () => this.channel.send({ kind: 'disconnect', userId, sessionId }));
  }

  addSubscriber(subscriber: Subscriber): void {
    const subscribers = [subscriber, ...this.listSubscribers(subscriber.userId)];
    for (const oldest of subscribers.splice(MAX_SOCKET_COUNT_PER_USER)) {
      oldest.close(SOCKET_CLOSE_CODES.unavailable);
    }
    this.subscribersByUserId.set(subscriber.userId, subscribers);
  }

  removeSubscriber(subscriber: Subscriber): void {
    const { userId } = subscriber;
    const remaining = this.listSubscribers(userId).filter((other) => other !== subscriber);
    if (remaining.length > 0) this.subscribersByUserId.set(userId, remaining);
    else this.subscribersByUserId.delete(userId);
  }

  private listSubscribers(userId: string): Subscriber[] {
    return this.subscribersByUserId.get(userId) ?? [];
  }

  private handleMessage(message: HubMessage): void {
    if (message.kind === 'event') return this.deliverEvent(message.userIds, message.event);

    this.disconnectCount += 1;
    for (const subscriber of this.listSubscribers(message.userId)) {
      if (!message.sessionId || message.sessionId === subscriber.sessionId) {
        subscriber.close(SOCKET_CLOSE_CODES.reauthenticate);
      }
    }
  }

  private deliverEvent(userIds: readonly string[], event: ServerEvent): void {
    let frame: Buffer | undefined;
    for (const userId of userIds) {
      for (const subscriber of this.listSubscribers(userId)) {
        frame ??= Buffer.from(JSON.stringify(event));
        subscriber.sendFrame(frame);
      }
    }
  }
}
