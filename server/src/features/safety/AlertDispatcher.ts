import { MAX_EMERGENCY_CONTACT_COUNT } from '@kelok/core';

import type { ServerContext } from '../../context';
import { connectDatabase } from '../../db/connectDatabase';
import { claimDueMessages } from './alertMessageQueries';
import { listDueAlertIds } from './alertQueries';
import { dispatchDueAlert } from './alertService';
import { sendAlertMessage } from './sendAlertMessage';

/** Shorter than for other work, because an alert's statements are quick and cannot wait. */
export const ALERT_DATABASE_TIMEOUT_MS = 10_000;
const POLLING_INTERVAL_MS = 500;
/** One connection stays free while the result for each contact of one alert waits for its lock. */
const POOL_SIZE = MAX_EMERGENCY_CONTACT_COUNT + 1;

/**
 * Sends due alerts from every server process. It polls the alert tables and is not a job, because
 * pg-boss recovers a dead process's jobs only in its maintenance pass over all queues, and fetches
 * no further job while one of a batch waits for the gateway.
 */
export class AlertDispatcher {
  private readonly tasks = new Set<Promise<void>>();
  private timeout: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  private constructor(private readonly context: ServerContext) {
    this.schedulePoll();
  }

  /** Takes a pool of its own, so that requests that fill the main one delay no alert. */
  static async start(context: ServerContext): Promise<AlertDispatcher> {
    const db = await connectDatabase(
      context.config.DATABASE_URL,
      POOL_SIZE,
      ALERT_DATABASE_TIMEOUT_MS,
    );
    return new AlertDispatcher({ ...context, db });
  }

  /** Finishes the attempts in progress. */
  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timeout);
    while (this.tasks.size > 0) await Promise.all(this.tasks);
    await this.context.db.destroy();
  }

  private schedulePoll(): void {
    if (this.isStopped) return;
    this.timeout = setTimeout(
      () => this.trackTask(this.startDueTasks().finally(() => this.schedulePoll())),
      POLLING_INTERVAL_MS,
    );
  }

  private async startDueTasks(): Promise<void> {
    const { db, clock, alertPriority } = this.context;
    for (const message of await claimDueMessages(db, clock.now())) {
      this.trackTask(
        alertPriority.runWithPriority(message.alertId, () =>
          sendAlertMessage(this.context, message),
        ),
      );
    }
    for (const alertId of await listDueAlertIds(db, clock.now())) {
      this.trackTask(dispatchDueAlert(this.context, alertId));
    }
  }

  /** A task that fails leaves its row due, so a later poll repeats it. */
  private trackTask(task: Promise<void>): void {
    const trackedTask = task
      .catch((error: unknown) => this.context.logger.error({ err: error }, 'alert dispatch failed'))
      .finally(() => this.tasks.delete(trackedTask));
    this.tasks.add(trackedTask);
  }
}
