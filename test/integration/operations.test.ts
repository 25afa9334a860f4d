import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import * as migrations from '@kelok/server/db/migrations/index';
import { submitCheckIn } from '@kelok/server/features/checkIn/checkInService';
import { describe, expect, inject, onTestFinished, test } from 'vitest';

import { createCheckInRequest } from '../../dev/seed/factories/checkIns';
import { createUser } from '../../dev/seed/factories/users';
import { seedDatabase } from '../../dev/seed/seedDatabase';
import { startServerWithFakes } from '../../dev/server/startServerWithFakes';
import { startTestProcess } from './support/processes';
import { connectTestDatabase, createTestDatabase, startCluster } from './support/startCluster';
import { startObjectStore } from './support/startObjectStore';
import { startTraffic } from './support/startTraffic';

const DAY_MS = 86_400_000;

const objectStore = await startObjectStore();

/** Runs the first shell block under `heading` in the operator's guide. */
async function runGuideCommands(heading, variables) {
  const guide = await readFile('docs/operations.md', 'utf8');
  const [, script] = /```sh\n(.+?)```/s.exec(guide.split(`# ${heading}\n`)[1]);
  const { exitCode, getOutput } = await startTestProcess('sh', ['-c', script], {
    environment: { ...objectStore.rcloneEnvironment, ...variables },
  });
  expect(await exitCode, getOutput()).toBe(0);
}

async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'kelok-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Returns a function that restores the backup into a new database, and returns its URL. */
async function createBackup(DATABASE_URL, MEDIA_LOCATION) {
  const BACKUP_DIRECTORY = await createTemporaryDirectory();
  await runGuideCommands('Back up', { BACKUP_DIRECTORY, DATABASE_URL, MEDIA_LOCATION });
  return async (newMediaLocation) => {
    const newDatabaseUrl = await createTestDatabase();
    await runGuideCommands('Restore', {
      BACKUP_DIRECTORY,
      DATABASE_URL: newDatabaseUrl,
      MEDIA_LOCATION: newMediaLocation,
    });
    return newDatabaseUrl;
  };
}

/** Backs up and restores a database whose media directory is empty, and connects to the copy. */
async function restoreCopy(databaseUrl) {
  const restoreBackup = await createBackup(databaseUrl, await createTemporaryDirectory());
  return connectTestDatabase(await restoreBackup(await createTemporaryDirectory()));
}

async function countRows(db) {
  const rowCounts = {};
  for (const name of await db('pg_tables').where({ schemaname: 'public' }).pluck('tablename')) {
    rowCounts[name] = await db(name).count().first();
  }
  return rowCounts;
}

test('two processes that start together on an empty database migrate it once', async () => {
  const databaseUrl = await createTestDatabase();

  const { context } = await startCluster(await objectStore.createBucket(), { databaseUrl });

  expect((await context.db('knex_migrations').pluck('name')).toSorted()).toEqual(
    Object.keys(migrations).toSorted(),
  );
});

test('a process that gets SIGTERM during traffic exits with code 0', async () => {
  const cluster = await startCluster(await objectStore.createBucket());
  const traffic = await startTraffic(cluster);
  await traffic.enqueueWrites();
  await traffic.submitAlerts();

  expect(await cluster.killFirstServer('SIGTERM')).toBe(0);
});

describe('a backup by the guide', () => {
  test('restores into an empty database and bucket, from which the server runs', async () => {
    const [bucket, newBucket] = [
      await objectStore.createBucket(),
      await objectStore.createBucket(),
    ];
    const cluster = await startCluster(bucket);
    const traffic = await startTraffic(cluster);
    await traffic.enqueueWrites();
    await traffic.expectWritesStoredOnce();
    const restoreBackup = await createBackup(cluster.databaseUrl, `store:${bucket.name}`);

    const databaseUrl = await restoreBackup(`store:${newBucket.name}`);

    await traffic.expectWritesStoredOnce(await startCluster(newBucket, { databaseUrl }));
  });

  test('restores the rows of every feature', async () => {
    const databaseUrl = await createTestDatabase(inject('templateUrl'));
    const server = await startServerWithFakes({ DATABASE_URL: databaseUrl });
    await seedDatabase(server.context).finally(() => server.close());

    const restoredDb = await restoreCopy(databaseUrl);

    expect(await countRows(restoredDb)).toEqual(
      await countRows(await connectTestDatabase(databaseUrl)),
    );
  });

  test('raises no alert for a check-in that ran out long before the restore', async () => {
    const databaseUrl = await createTestDatabase(inject('templateUrl'));
    const server = await startServerWithFakes({ DATABASE_URL: databaseUrl });
    onTestFinished(() => server.close());
    server.fakes.clock.advanceTime(-DAY_MS);
    const user = await createUser(server.context);
    await submitCheckIn(server.context, user.id, createCheckInRequest());

    const restoredDb = await restoreCopy(databaseUrl);

    expect(await restoredDb('check_ins').pluck('state')).toEqual(['cancelled']);
    expect(await restoredDb('safety_alerts')).toEqual([]);
  });
});
