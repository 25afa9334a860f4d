import pg from 'pg';
import type { Logger } from 'pino';

import { createPayloadJoiner, splitIntoPayloads } from './notifyPayloads';

const CHANNEL_NAME = 'realtime';
const BATCH_INTERVAL_MS = 2;
const MAX_QUEUE_LENGTH = 10_000;
const DATABASE_TIMEOUT_MS = 10_000;
const HEALTH_CHECK_INTERVAL_MS = 15_000;
const RECONNECT_DELAY_MS = 1000;

interface ChannelListener<Message> {
  handleMessage(message: Message): void;
  /** Messages are missed from now until `isConnected` is true again. */
  handleDisconnect(): void;
}

/**
 * Broadcasts to every server process, this one included, over a PostgreSQL connection of its own.
 * A batch whose NOTIFY fails is sent again after reconnecting, so a message can arrive twice.
 */
export class NotifyChannel<Message> {
  private client: pg.Client | null = null;
  private queue: Message[] = [];
  private batchTimer: ReturnType<typeof setTimeout> | undefined;
  /** The next health check while connected, and the next connection attempt otherwise. */
  private connectionTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
    private readonly listener: ChannelListener<Message>,
  ) {}

  get isConnected(): boolean {
    return this.client !== null;
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'kelok-realtime',
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    const joinPayload = createPayloadJoiner((json) => {
      for (const message of JSON.parse(json) as Message[]) this.listener.handleMessage(message);
    });
    client.on('notification', ({ payload }) => payload && joinPayload(payload));
    client.on('error', (error) => this.handleFailure(client, error));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL_NAME}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.isClosed) return client.end();
    this.client = client;
    this.scheduleBatch();
  }

  send(message: Message): void {
    if (this.queue.length < MAX_QUEUE_LENGTH) this.queue.push(message);
    else this.logger.error({ queueLength: this.queue.length }, 'realtime message dropped');
    this.scheduleBatch();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.batchTimer);
    await this.sendBatch();
    clearTimeout(this.connectionTimer);
    const { client } = this;
    this.client = null;
    await client?.end();
  }

  /** `batchTimer` stays set while a batch is in flight, so batches grow with the load. */
  private scheduleBatch(): void {
    if (this.batchTimer || !this.client || this.isClosed) return;
    this.batchTimer = setTimeout(() => {
      void this.sendBatch().then(() => {
        this.batchTimer = undefined;
        if (this.queue.length > 0) this.scheduleBatch();
      });
    }, BATCH_INTERVAL_MS);
  }

  private async sendBatch(): Promise<void> {
    const { client } = this;
    if (!client) return;
    const batch = this.queue.splice(0);
    const payloads = batch.length > 0 ? splitIntoPayloads(JSON.stringify(batch)) : [];
    // An empty batch is the health check: an idle connection does not report a silent loss.
    this.setConnectionTimer(() => this.scheduleBatch(), HEALTH_CHECK_INTERVAL_MS);
    try {
      await client.query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [
        CHANNEL_NAME,
        payloads,
      ]);
    } catch (error) {
      this.queue = [...batch, ...this.queue];
      this.handleFailure(client, error);
    }
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    if (this.client !== client) return;
    this.client = null;
    void client.end();
    this.listener.handleDisconnect();
    this.scheduleReconnect(error);
  }

  private scheduleReconnect(error: unknown): void {
    this.logger.warn({ err: error }, 'realtime channel is disconnected');
    if (this.isClosed) return;
    this.setConnectionTimer(() => {
      this.connect().catch((cause: unknown) => this.scheduleReconnect(cause));
    }, RECONNECT_DELAY_MS);
  }

  private setConnectionTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.connectionTimer);
    this.connectionTimer = setTimeout(callback, delayMs);
  }
}
