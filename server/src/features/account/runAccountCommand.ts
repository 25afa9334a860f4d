import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { usernameSchema } from '@kelok/core';
import type { Knex } from 'knex';

import { createMediaStorage } from '../../adapters/createMediaStorage';
import type { MediaStorage } from '../../adapters/MediaStorage';
import { configSchema, parseEnvironment, type Environment } from '../../config';
import { connectDatabase } from '../../db/connectDatabase';
import { JobQueue } from '../../jobs/JobQueue';
import { createLogger } from '../../logger';
import { iterateArchiveEntries } from '../dataExport/archiveEntries';
import { createZipStream } from '../dataExport/createZipStream';
import { deleteAccountJob } from '../deletion/deleteAccount';
import { getObjectKey } from '../media/mediaService';
import type { UserRow } from './userQueries';

const USAGE = `Usage: npm run account -- export <username> <email> <zip-path>
       npm run account -- delete <username> <email>`;

const settingsSchema = configSchema.pick({ DATABASE_URL: true, DATABASE_TIMEOUT_S: true });

/** Both must match, so that a typing error or a stranger's request reaches no other account. */
async function getUserId(db: Knex, username: string, email: string): Promise<string> {
  const user = await db<UserRow>('users')
    .where({ username: usernameSchema.safeParse(username).data ?? username })
    .first();
  if (!user) throw new Error(`No account has the username ${username}`);
  if (user.email.toLowerCase() !== email.toLowerCase()) {
    throw new Error(`The e-mail address of ${username} is ${user.email}, not ${email}`);
  }
  return user.id;
}

/** With another server's storage settings, the archive would lack every photo. */
async function assertStorageMatchesDatabase(db: Knex, mediaStorage: MediaStorage): Promise<void> {
  const latestPhoto = await db('media')
    .where({ isStored: true })
    .orderBy('usedAt', 'desc')
    .first<{ id: string } | undefined>('id');
  if (latestPhoto && !(await mediaStorage.readObject(getObjectKey(latestPhoto.id, 'list')))) {
    throw new Error(
      `The media storage lacks photo ${latestPhoto.id}. Use the server's MEDIA_DIRECTORY or S3_BUCKET_URL`,
    );
  }
}

/** Exports or deletes an account for a rider who cannot sign in. Returns the line to print. */
export async function runAccountCommand(
  [action, username, email, zipPath]: readonly string[],
  environment: Environment,
): Promise<string> {
  const expectedAction = zipPath ? 'export' : 'delete';
  if (!username || !email || action !== expectedAction) throw new Error(USAGE);

  const { DATABASE_URL, DATABASE_TIMEOUT_S } = parseEnvironment(settingsSchema, environment);
  const db = await connectDatabase(DATABASE_URL, 1);
  try {
    const userId = await getUserId(db, username, email);
    if (zipPath) {
      const mediaStorage = createMediaStorage(environment);
      await assertStorageMatchesDatabase(db, mediaStorage);
      const archive = createZipStream(iterateArchiveEntries({ db, mediaStorage }, userId));
      await pipeline(archive, createWriteStream(zipPath, { mode: 0o600 }));
      return `${zipPath} holds the data of ${username}`;
    }
    const jobs = new JobQueue(DATABASE_URL, DATABASE_TIMEOUT_S * 1000, createLogger('error'));
    await jobs.enqueue(db, deleteAccountJob, { userId });
    return `The server will now delete the account of ${username}`;
  } finally {
    await db.destroy();
  }
}
