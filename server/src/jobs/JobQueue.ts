import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { Knex } from 'knex';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { ServerContext } from '../context';
import { createTimeoutOptions } from '../db/createTimeoutOptions';
import { runAfterCommit } from '../db/runAfterCommit';
import { runWithAdvisoryLock } from '../db/runWithAdvisoryLock';

const POLLING_INTERVAL_S = 0.5;
const DEFAULT_BATCH_SIZE = 20;
const STOP_TIMEOUT_MS = 10_000;
const DEFAULT_QUEUE_OPTIONS = {
  retryLimit: 5,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 120,
};

/** A job runs at least once, so `handleJob` must be safe to repeat. Each has a queue of its own. */
export interface JobDefinition<Data extends object = object> {
  name: string;
  /** Runs the job on this UTC schedule, with no data. */
  cron?: string;
  /** How many jobs a worker fetches and runs concurrently. */
  batchSize?: number;
  queueOptions?: PgBoss.RetryOptions & PgBoss.ExpirationOptions;
  handleJob(context: ServerContext, data: Data): Promise<void>;
}

/** pg-boss writes `$1` placeholders, which may repeat; Knex binds `?` by position. */
function createSqlExecutor(db: Knex): PgBoss.Db {
  return {
    async executeSql(text, values: (Knex.Value | undefined)[]) {
      const bindings: Knex.Value[] = [];
      const sql = text.replace(/\$(\d+)/g, (_match, position: string) => {
        bindings.push(values[Number(position) - 1] ?? null);
        return '?';
      });
      return db.raw<{ rows: unknown[] }>(sql, bindings);
    },
  };
}

export class JobQueue {
  private readonly boss: PgBoss;

  constructor(
    databaseUrl: string,
    databaseTimeoutMs: number,
    private readonly logger: Logger,
  ) {
    this.boss = new PgBoss({
      connectionString: databaseUrl,
      max: 4,
      ...createTimeoutOptions(databaseTimeoutMs),
    });
    this.boss.on('error', (error) => logger.error({ err: error }, 'job queue failed'));
  }

  async createQueues(definitions: readonly JobDefinition[], db: Knex): Promise<void> {
    // Creating a queue creates a table partition, which deadlocks when two processes do it at once.
    await runWithAdvisoryLock(db, 'job-queues', async () => {
      await this.boss.start();
      for (const definition of definitions) await this.configureQueue(definition);
    });
  }

  async startWorkers(definitions: readonly JobDefinition[], context: ServerContext): Promise<void> {
    for (const definition of definitions) {
      const { name, batchSize = DEFAULT_BATCH_SIZE } = definition;
      const options = { batchSize, pollingIntervalSeconds: POLLING_INTERVAL_S };
      await this.boss.work<object>(name, options, (jobs) =>
        this.runBatch(definition, jobs, context),
      );
    }
  }

  /** The job exists only if `transaction` commits. */
  async enqueue<Data extends object>(
    transaction: Knex,
    definition: JobDefinition<Data>,
    data: Data,
  ): Promise<void> {
    await this.boss.send(definition.name, data, { db: createSqlExecutor(transaction) });
  }

  /** For work that must never fail or slow `transaction`. The job is lost if the process dies. */
  enqueueAfterCommit<Data extends object>(
    transaction: Knex,
    { name }: JobDefinition<Data>,
    data: Data,
  ): void {
    runAfterCommit(transaction, () => {
      this.boss
        .send(name, data)
        .catch((error: unknown) =>
          this.logger.error({ err: error, job: name }, 'job was not enqueued'),
        );
    });
  }

  async stop(): Promise<void> {
    await this.boss.stop({ timeout: STOP_TIMEOUT_MS });
  }

  private async configureQueue({ name, cron, queueOptions }: JobDefinition): Promise<void> {
    const options = { name, ...DEFAULT_QUEUE_OPTIONS, ...queueOptions };
    await this.boss.createQueue(name, options);
    // createQueue leaves the options of an existing queue unchanged.
    await this.boss.updateQueue(name, options);
    if (cron) await this.boss.schedule(name, cron);
  }

  /** Starts one job in each turn of the event loop, so that a full batch blocks no alert. */
  private async runBatch(
    definition: JobDefinition,
    jobs: PgBoss.Job[],
    context: ServerContext,
  ): Promise<void> {
    const runs: Promise<void>[] = [];
    for (const job of jobs) {
      await yieldToEventLoop();
      await context.alertPriority.waitForAlerts();
      runs.push(this.runJob(definition, job, context));
    }
    await Promise.all(runs);
  }

  /** Fails one job by id, because an error that reaches pg-boss fails the whole batch. */
  private async runJob(
    definition: JobDefinition,
    job: PgBoss.Job,
    context: ServerContext,
  ): Promise<void> {
    try {
      await definition.handleJob(context, job.data);
    } catch (error) {
      this.logger.error({ err: error, job: definition.name, jobId: job.id }, 'job failed');
      await this.boss.fail(definition.name, job.id);
    }
  }
}
