import { parseEnvironment, type Environment } from '../config';
import { DiskMediaStorage, diskSettingsSchema } from './DiskMediaStorage';
import type { MediaStorage } from './MediaStorage';
import { S3MediaStorage, s3SettingsSchema } from './S3MediaStorage';

export function createMediaStorage(environment: Environment): MediaStorage {
  return environment.S3_BUCKET_URL
    ? new S3MediaStorage(parseEnvironment(s3SettingsSchema, environment))
    : new DiskMediaStorage(parseEnvironment(diskSettingsSchema, environment));
}
