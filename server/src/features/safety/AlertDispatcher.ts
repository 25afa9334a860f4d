import { MAX_EMERGENCY_CONTACT_COUNT } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { connectDatabase } from '../../db/connectDatabase';
import { claimDueMessages } from './alertMessageQueries';
import { listDueAlertIds } from './alertQueries';
import { dispatchDueAlert } from './alertService';
import { sendAlertMessage } from './sendAlertMessage';

/** Shorter than for other work, because an alert's statements are quick and cannot wait. */
export const ALERT_DATABASE_TIMEOUT_MS = 10_000;
/** The timeout also closes an idle connection. */
const KEEP_ALIVE_INTERVAL_MS = ALERT_DATABASE_TIMEOUT_MS / 2;
const POLLING_INTERVAL_MS = 500;
/** One connection stays free while the result for each contact of one alert waits for its lock. */
const POOL_SIZE = MAX_EMERGENCY_CONTACT_COUNT + 1;

/**
 * Sends due alerts from every server process. It polls the alert tables and is not a job, because
 * pg-boss recovers a dead process's jobs only in its maintenance pass over all queues, and fetches
 * no further job while one of a batch waits for the gateway.
 */
export class AlertDispatcher {
  private readonly tasks = new Set<Promise<unknown>>();
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private keepAliveTimer: ReturnType<typeof setInterval> | undefined;
  private isStopped = false;

  private constructor(
    private readonly db: Knex,
    private readonly getServerContext: () => ServerContext,
  ) {}

  /** Takes a pool of its own, so that requests that fill the main one delay no alert. */
  static async connect(
    databaseUrl: string,
    getServerContext: () => ServerContext,
  ): Promise<AlertDispatcher> {
    const db = await connectDatabase(databaseUrl, POOL_SIZE, ALERT_DATABASE_TIMEOUT_MS);
    return new AlertDispatcher(db, getServerContext);
  }

  start(): void {
    this.schedulePoll();
    // Alerts are rare, so without this nearly every one would wait for a new connection.
    this.keepAliveTimer = setInterval(
      () => void this.trackTask(this.context.alertDb.raw('select 1')),
      KEEP_ALIVE_INTERVAL_MS,
    );
  }

  /** Finishes the attempts in progress. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.pollTimer);
    clearInterval(this.keepAliveTimer);
    while (this.tasks.size > 0) await Promise.all(this.tasks);
    await this.db.destroy();
  }

  /** Sends without waiting for the next poll. Resolves when the attempts end, and never rejects. */
  async sendDueMessages(): Promise<void> {
    await this.trackTask(this.startDueAttempts().then((attempts) => Promise.all(attempts)));
  }

  private get context(): ServerContext {
    return { ...this.getServerContext(), db: this.db };
  }

  private schedulePoll(): void {
    if (this.isStopped) return;
    this.pollTimer = setTimeout(
      () => void this.trackTask(this.startDueTasks().finally(() => this.schedulePoll())),
      POLLING_INTERVAL_MS,
    );
  }

  private async startDueTasks(): Promise<void> {
    const { context } = this;
    await this.startDueAttempts();
    for (const alertId of await listDueAlertIds(context.db, context.clock.now())) {
      void this.trackTask(dispatchDueAlert(context, alertId).then(() => this.sendDueMessages()));
    }
  }

  private async startDueAttempts(): Promise<Promise<unknown>[]> {
    const { context } = this;
    const messages = await claimDueMessages(context.db, context.clock.now());
    return messages.map((message) => {
      const attempt = this.trackTask(sendAlertMessage(context, message));
      void context.alertPriority.pauseOtherWork(message.alertId, attempt);
      return attempt;
    });
  }

  /** A task that fails leaves its row due, so a later poll repeats it. */
  private trackTask(task: Promise<unknown>): Promise<unknown> {
    const trackedTask = task
      .catch((error: unknown) => this.context.logger.error({ err: error }, 'alert dispatch failed'))
      .finally(() => this.tasks.delete(trackedTask));
    this.tasks.add(trackedTask);
    return trackedTask;
  }
}
