import knex, { type Knex } from 'knex';

import { createTimeoutOptions } from './createTimeoutOptions';

/** Returns host, port and database name of `databaseUrl`, without its credentials. */
function formatDatabaseAddress(databaseUrl: string): string {
  const { hostname, port, pathname } = new URL(databaseUrl);
  return `${hostname}:${port || 5432}${pathname}`;
}

export function createConnectionError(databaseUrl: string, cause: unknown): Error {
  // A refused connection to a name with several addresses has a code but no message.
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(
    `Cannot connect to PostgreSQL at ${formatDatabaseAddress(databaseUrl)} (${message || code}). Start PostgreSQL, or set DATABASE_URL to its address and credentials.`,
    { cause },
  );
}

/** Without `timeoutMs`, a statement or a transaction can take any time. */
export async function connectDatabase(
  databaseUrl: string,
  poolSize: number,
  timeoutMs?: number,
  waitBeforeAcquire?: () => Promise<void>,
): Promise<Knex> {
  const db = knex({
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: 5000,
      ...(timeoutMs && createTimeoutOptions(timeoutMs)),
      // JIT starts at an estimated cost, which includes branches that never run, as in the feed query.
      options: '-c jit=off',
    },
    pool: {
      min: 0,
      max: poolSize,
      async validate() {
        await waitBeforeAcquire?.();
        return true;
      },
    },
    // Otherwise Knex writes the bound values, such as coordinates, into its error messages.
    compileSqlOnError: false,
    // Its only runtime warnings repeat connection errors that the caller also receives.
    log: { warn: () => undefined },
  });
  try {
    await db.raw('select 1');
  } catch (error) {
    await db.destroy();
    throw createConnectionError(databaseUrl, error);
  }
  return db;
}
