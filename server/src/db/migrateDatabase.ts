import type { Knex } from 'knex';

import * as migrations from './migrations';
import { runWithAdvisoryLock } from './runWithAdvisoryLock';

type NamedMigration = [name: string, migration: Knex.Migration];

// The list is static because the production server is one bundled file with no directory to scan.
const migrationSource: Knex.MigrationSource<NamedMigration> = {
  getMigrations: async () => Object.entries(migrations).sort(([a], [b]) => a.localeCompare(b)),
  getMigrationName: ([name]) => name,
  getMigration: async ([, migration]) => migration,
};

export async function migrateDatabase(db: Knex): Promise<void> {
  // Knex's own lock does not cover the creation of its lock table by two starting processes.
  await runWithAdvisoryLock(db, 'migrations', () => db.migrate.latest({ migrationSource }));
}
