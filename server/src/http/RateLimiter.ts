import type { Knex } from 'knex';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { calculateSha256 } from '../cryptography';
import { ApiError } from './ApiError';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowS: number;
}

/** Keys hold e-mail and IP addresses, which the table has no need to store. */
function hashKey(key: string): string {
  return calculateSha256(key).toString('base64url');
}

/**
 * Fixed-window counters in PostgreSQL, shared by all server processes. Call it outside a
 * transaction: it takes a connection of its own from the pool.
 */
export class RateLimiter {
  private readonly limiters = new Map<RateLimit, RateLimiterPostgres>();

  constructor(private readonly db: Knex) {}

  /** Counts one use of `limit` by `key`, and throws `rate_limited` once it is exceeded. */
  async consume(limit: RateLimit, key: string): Promise<void> {
    try {
      await this.getLimiter(limit).consume(hashKey(key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ApiError(
        'rate_limited',
        `${limit.name} allows ${limit.maxCount} requests in ${limit.windowS} s`,
        { retryAfterS: Math.ceil(error.msBeforeNext / 1000) },
      );
    }
  }

  async reset(limit: RateLimit, key: string): Promise<void> {
    await this.getLimiter(limit).delete(hashKey(key));
  }

  private getLimiter(limit: RateLimit): RateLimiterPostgres {
    const limiter =
      this.limiters.get(limit) ??
      new RateLimiterPostgres({
        storeClient: this.db,
        storeType: 'knex',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowS,
      });
    this.limiters.set(limit, limiter);
    return limiter;
  }
}
