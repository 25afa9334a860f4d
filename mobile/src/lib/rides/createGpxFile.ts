import { formatGpx, GPX_MIME_TYPE, type RideTrack } from '@kelok/core';

import type { SharedFile } from '@/device/ShareSheet';
import { createFileName } from '@/lib/createFileName';

export function createGpxFile(
  title: string,
  track: RideTrack,
  startedAt: string | null,
): SharedFile {
  return {
    name: createFileName(title, 'gpx'),
    mimeType: GPX_MIME_TYPE,
    content: { text: formatGpx(title, track, startedAt) },
  };
}
