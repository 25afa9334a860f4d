import { mapRegionEndpoints, type MapRegion } from '@kelok/core';

import { hasErrorCode, isTransientError, RequestError } from '@/api/RequestError';
import { calculateBackoffMs } from '@/lib/calculateBackoffMs';
import { calculateChecksum } from '@/lib/downloads/calculateChecksum';
import { downloadFile } from '@/lib/downloads/downloadFile';
import { waitForRetry } from '@/lib/downloads/waitForRetry';
import { logError } from '@/lib/logError';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';
import { StorageError } from '@/storage/AccountFileStore';

import { getRegionPath, type DownloadFailure, type RegionDownload } from './regionState';

class ChecksumError extends Error {}

type ProgressListener = (changes: Partial<RegionDownload>) => void;

async function downloadWithRetries(
  context: RuntimeContext,
  region: MapRegion,
  signal: AbortSignal,
  onProgress: ProgressListener,
): Promise<void> {
  let failureCount = 0;
  for (;;) {
    try {
      return await downloadFile(context, {
        endpoint: mapRegionEndpoints.download,
        input: { params: region },
        byteCount: region.byteCount,
        path: getRegionPath(region),
        signal,
        onProgress(receivedByteCount) {
          failureCount = 0;
          onProgress({ status: 'downloading', receivedByteCount });
        },
      });
    } catch (error) {
      if (signal.aborted || !isTransientError(error)) throw error;
      onProgress({ status: 'waiting' });
      await waitForRetry(context.services, calculateBackoffMs(++failureCount), signal);
    }
  }
}

/** Completes and verifies the region's file, waiting out any loss of signal. */
export async function downloadRegion(
  context: RuntimeContext,
  region: MapRegion,
  signal: AbortSignal,
  onProgress: ProgressListener,
): Promise<void> {
  const path = getRegionPath(region);
  await downloadWithRetries(context, region, signal, onProgress);
  onProgress({ status: 'verifying' });
  const checksum = await calculateChecksum(context.files, path);
  if (checksum === region.checksum) return;

  await context.files.deleteFile(path);
  onProgress({ receivedByteCount: 0 });
  throw new ChecksumError(`${path} has checksum ${checksum}; expected ${region.checksum}`);
}

export function classifyDownloadError(error: unknown): DownloadFailure {
  if (error instanceof ChecksumError) return 'damaged';
  if (error instanceof StorageError) return 'noSpace';
  if (hasErrorCode(error, 'not_found')) return 'replaced';
  if (!(error instanceof RequestError)) logError('cannot download a map region', error);
  return 'failed';
}
