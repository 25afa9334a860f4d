import { expect, test } from 'vitest';

import { startTestServer } from '../../../../test/startTestServer';
import { EXPORT_QUERIES } from '../../dataExport/exportQueries';

const { context } = await startTestServer();

/** Each with the reason why its rows do not belong to one rider. */
const UNOWNED_TABLES = {
  apple_nonces: 'random values',
  banned_identities: 'keyed hashes by which a ban outlasts its account',
  deleted_account_tokens: 'hashes of revoked random tokens',
  deleted_media: 'ids of files that await deletion',
  email_challenges: 'precede an account; deleteAccount deletes them by address',
  events: 'belong to a group',
  groups: 'pass to another member',
  rate_limits: 'hashed keys that expire',
};

/** Each with the reason why the archive has no JSON file for it. */
const TABLES_WITHOUT_JSON = {
  apple_tokens: 'credentials',
  data_exports: 'the archives themselves',
  media: 'exported as photo files',
  mentions: 'derived from the text of posts and comments',
  post_tags: 'derived from the text of posts',
  push_tokens: 'credentials',
  report_cases: "would reveal other riders' reports",
  ride_tracks: 'exported as GPX files',
  shared_ride_tracks: 'derived from ride_tracks',
  thread_members: 'exported with threads',
};

const tableNames = await context
  .db('pg_tables')
  .where({ schemaname: 'public' })
  .whereNot('tablename', 'like', 'knex_%')
  .pluck('tablename');

const { rows: foreignKeys } = await context.db.raw(`
  select conname as name, conrelid::regclass::text as child, confrelid::regclass::text as parent,
    confdeltype = 'c' as "isCascading", confdeltype in ('a', 'r') as "isRestricting",
    exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]) as "isIndexed"
  from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
`);

function listCascadeTables() {
  const reachedTables = new Set(['users']);
  for (const tableName of reachedTables) {
    for (const { child, parent, isCascading } of foreignKeys) {
      if (parent === tableName && isCascading) reachedTables.add(child);
    }
  }
  return [...reachedTables];
}

test('every table is deleted with its rider or is listed as unowned', () => {
  const coveredTables = [...listCascadeTables(), ...Object.keys(UNOWNED_TABLES)];

  expect(coveredTables.sort()).toEqual(tableNames.sort());
});

test("every table of a rider's rows is exported or is listed with a reason", () => {
  const coveredTables = [...Object.keys(EXPORT_QUERIES), ...Object.keys(TABLES_WITHOUT_JSON)];

  expect(coveredTables.sort()).toEqual(listCascadeTables().sort());
});

test('no foreign key can refuse a deletion', () => {
  expect(foreignKeys.filter(({ isRestricting }) => isRestricting)).toEqual([]);
});

test('every foreign key has an index, so that a purge scans no table', () => {
  expect(foreignKeys.filter(({ isIndexed }) => !isIndexed)).toEqual([]);
});
