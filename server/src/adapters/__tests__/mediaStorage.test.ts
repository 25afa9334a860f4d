import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { FakeS3Server } from '../../../../test/fakes/FakeS3Server';
import { createMediaStorage } from '../createMediaStorage';

const CONTENT = Buffer.from([0, 255, 10, 13]);

const s3Server = new FakeS3Server('photos');
const s3Url = await s3Server.start();
const s3Settings = {
  S3_BUCKET_URL: `${s3Url}/photos/`,
  S3_REGION: 'ap-southeast-1',
  S3_ACCESS_KEY_ID: 'key-id',
  S3_SECRET_ACCESS_KEY: 'secret',
};
const directory = await mkdtemp(join(tmpdir(), 'kelok-media-'));
afterAll(() => Promise.all([s3Server.close(), rm(directory, { recursive: true })]));

describe.each([
  ['disk', createMediaStorage({ MEDIA_DIRECTORY: directory })],
  ['S3', createMediaStorage(s3Settings)],
])('%s storage', (_name, storage) => {
  test('reads what was written', async () => {
    await storage.writeObject('first.webp', CONTENT);

    expect(await storage.readObject('first.webp')).toEqual(CONTENT);
  });

  test('reads a deleted object as null', async () => {
    await storage.writeObject('second.webp', CONTENT);

    await storage.deleteObject('second.webp');

    expect(await storage.readObject('second.webp')).toBeNull();
  });

  test('ignores the deletion of a missing object', async () => {
    await expect(storage.deleteObject('missing.webp')).resolves.toBeUndefined();
  });
});

test('signs S3 requests for the configured key and region', async () => {
  await createMediaStorage(s3Settings).readObject('first.webp');

  expect(s3Server.lastAuthorization).toMatch(
    /^AWS4-HMAC-SHA256 Credential=key-id\/\d{8}\/ap-southeast-1\/s3\/aws4_request/,
  );
});

test('reports a missing bucket as an error and not as a missing object', async () => {
  const storage = createMediaStorage({ ...s3Settings, S3_BUCKET_URL: `${s3Url}/other` });

  await expect(storage.readObject('first.webp')).rejects.toThrow('status 404 (NoSuchBucket)');
});

test('an unanswered S3 request still times out after a garbage collection', async () => {
  const stalledServer = createServer().listen(0, '127.0.0.1');
  await once(stalledServer, 'listening');
  onTestFinished(() => stalledServer.close().closeAllConnections());
  const timeout = new AbortController();
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  onTestFinished(() => timeoutSpy.mockRestore());
  const bucketUrl = `http://127.0.0.1:${stalledServer.address().port}/photos`;
  const storage = createMediaStorage({ ...s3Settings, S3_BUCKET_URL: bucketUrl });
  const write = storage.writeObject('first.webp', CONTENT);
  await once(stalledServer, 'request');

  globalThis.gc();
  timeout.abort(new Error('request timed out'));

  await expect(write).rejects.toThrow('request timed out');
});

test('names MEDIA_DIRECTORY when no storage is configured', () => {
  expect(() => createMediaStorage({})).toThrow('MEDIA_DIRECTORY is not set');
});
