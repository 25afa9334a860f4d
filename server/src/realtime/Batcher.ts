import type { Logger } from 'pino';

/** Collects items for `intervalMs` and handles them together, one batch at a time. */
export class Batcher<Item> {
  private readonly itemByKey = new Map<string, Item>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private currentBatch = Promise.resolve();

  constructor(
    private readonly intervalMs: number,
    private readonly logger: Logger,
    private readonly handleBatch: (items: Item[]) => Promise<void>,
  ) {}

  /** Replaces a waiting item with the same `key`. A batch that fails is not repeated. */
  addItem(key: string, item: Item): void {
    this.itemByKey.set(key, item);
    this.scheduleBatch();
  }

  /** Drops the waiting items and finishes the batch in progress. */
  async stop(): Promise<void> {
    clearTimeout(this.timer);
    this.itemByKey.clear();
    await this.currentBatch;
  }

  private scheduleBatch(): void {
    this.timer ??= setTimeout(() => (this.currentBatch = this.runBatch()), this.intervalMs);
  }

  private async runBatch(): Promise<void> {
    const items = [...this.itemByKey.values()];
    this.itemByKey.clear();
    await this.handleBatch(items).catch((error: unknown) =>
      this.logger.error({ err: error, itemCount: items.length }, 'batch failed'),
    );
    this.timer = undefined;
    if (this.itemByKey.size > 0) this.scheduleBatch();
  }
}
