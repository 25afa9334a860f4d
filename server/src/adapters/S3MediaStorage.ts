import { AwsClient } from 'aws4fetch';
import { z } from 'zod';

import { baseUrlSchema } from '../config';
import type { MediaStorage } from './MediaStorage';

const REQUEST_TIMEOUT_MS = 15_000;

export const s3SettingsSchema = z.object({
  /** In path style or virtual-host style, with or without a key prefix. */
  S3_BUCKET_URL: baseUrlSchema,
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

/** Sends each request once, and leaves any retry to the caller. */
export class S3MediaStorage implements MediaStorage {
  private readonly client: AwsClient;

  constructor(private readonly settings: z.infer<typeof s3SettingsSchema>) {
    this.client = new AwsClient({
      service: 's3',
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    });
  }

  async writeObject(key: string, content: Buffer): Promise<void> {
    await this.sendRequest('PUT', key, content);
  }

  readObject(key: string): Promise<Buffer | null> {
    return this.sendRequest('GET', key);
  }

  async deleteObject(key: string): Promise<void> {
    await this.sendRequest('DELETE', key);
  }

  /** Returns the response body, or null when `key` does not exist. A missing bucket is an error. */
  private async sendRequest(method: string, key: string, content?: Buffer): Promise<Buffer | null> {
    const request = await this.client.sign(`${this.settings.S3_BUCKET_URL}/${key}`, {
      method,
      body: content && new Uint8Array(content),
    });
    // `AwsClient.fetch` would put `signal` on a temporary Request, which Node.js references only
    // weakly: after a garbage collection, the timeout would abort nothing.
    const response = await fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;

    const errorCode = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1];
    if (errorCode === 'NoSuchKey') return null;
    throw new Error(`S3 ${method} of ${key} failed with status ${response.status} (${errorCode})`);
  }
}
