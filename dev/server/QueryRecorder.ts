import { AsyncLocalStorage } from 'node:async_hooks';

import type { RequestHandler } from 'express';
import type { Knex } from 'knex';

export interface Statement {
  sql: string;
  bindings: unknown[];
}

/** Records the SQL of each request, without that of the jobs that run meanwhile. */
export class QueryRecorder {
  lastRequestStatements: Statement[] = [];
  private readonly storage = new AsyncLocalStorage<Statement[]>();

  readonly middleware: RequestHandler = (_request, _response, next) => {
    this.lastRequestStatements = [];
    this.storage.run(this.lastRequestStatements, next);
  };

  observeDatabase(db: Knex): void {
    db.on('query', ({ sql, bindings }: Statement) =>
      this.storage.getStore()?.push({ sql, bindings }),
    );
  }
}
