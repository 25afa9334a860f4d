import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AwsClient } from 'aws4fetch';
import { afterAll, expect, vi } from 'vitest';

import { findFreePort } from '../../../dev/server/findFreePort';
import { startProcess } from '../../../dev/server/startProcess';
import { WAIT_OPTIONS } from './processes';

const ACCESS_KEY_ID = 'kelok';
const SECRET_ACCESS_KEY = 'integration-test-only';
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

/** With an identity, SeaweedFS checks the signature of every request. */
function writeIdentityFile(directory) {
  const path = join(directory, 's3.json');
  const credentials = [{ accessKey: ACCESS_KEY_ID, secretKey: SECRET_ACCESS_KEY }];
  const identity = { name: 'kelok', credentials, actions: ['Admin', 'Read', 'Write', 'List'] };
  writeFileSync(path, JSON.stringify({ identities: [identity] }));
  return path;
}

/** Runs SeaweedFS on loopback. Call it once, at the top level of a test file. */
export async function startObjectStore() {
  const directory = mkdtempSync(join(tmpdir(), 'kelok-seaweedfs-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  const ports = await Promise.all(PORT_FLAGS.map(async (flag) => [flag, await findFreePort()]));
  const flags = {
    ...Object.fromEntries(ports),
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 16,
    // Each bucket takes 7 volumes.
    'volume.max': 200,
    'volume.minFreeSpace': 0,
    'filer.localSocket': join(directory, 'filer.sock'),
    s3: true,
    's3.config': writeIdentityFile(directory),
    's3.localSocket': join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const flagArguments = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = await startProcess('weed', ['-logtostderr', 'server', ...flagArguments]);
  afterAll(() => weed.killProcess());
  const url = `http://127.0.0.1:${flags['s3.port']}`;
  const client = new AwsClient({
    service: 's3',
    region: 'us-east-1',
    accessKeyId: ACCESS_KEY_ID,
    secretAccessKey: SECRET_ACCESS_KEY,
  });

  return {
    /** Defines the rclone remote `store`. */
    rcloneEnvironment: {
      RCLONE_CONFIG: join(directory, 'rclone.conf'),
      RCLONE_CONFIG_STORE_TYPE: 's3',
      RCLONE_CONFIG_STORE_PROVIDER: 'SeaweedFS',
      RCLONE_CONFIG_STORE_ENDPOINT: url,
      RCLONE_CONFIG_STORE_ACCESS_KEY_ID: ACCESS_KEY_ID,
      RCLONE_CONFIG_STORE_SECRET_ACCESS_KEY: SECRET_ACCESS_KEY,
    },
    /** Repeats its request while SeaweedFS is starting. */
    createBucket: () =>
      vi.waitFor(async () => {
        const name = randomUUID();
        const bucketUrl = `${url}/${name}`;
        expect((await client.fetch(bucketUrl, { method: 'PUT' })).status).toBe(200);
        const environment = {
          S3_BUCKET_URL: bucketUrl,
          S3_ACCESS_KEY_ID: ACCESS_KEY_ID,
          S3_SECRET_ACCESS_KEY: SECRET_ACCESS_KEY,
        };
        return { name, environment };
      }, WAIT_OPTIONS),
  };
}
