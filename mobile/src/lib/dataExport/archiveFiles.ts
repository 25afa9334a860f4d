import { dataExportEndpoints, ZIP_MIME_TYPE, type DataExport } from '@kelok/core';

import type { FileStore } from '@/device/FileStore';
import { formatCalendarDate } from '@/lib/calendarDates';
import { downloadFile } from '@/lib/downloads/downloadFile';
import type { AccountRuntime } from '@/lib/runtime/AccountRuntime';

const ARCHIVE_DIRECTORY = 'exports';

export function deleteArchiveFiles(files: FileStore): Promise<void> {
  return files.deleteDirectory(ARCHIVE_DIRECTORY);
}

/** Also deletes what is left on the phone of an archive that can no longer be downloaded. */
export async function fetchDataExport({ api, files }: AccountRuntime): Promise<DataExport | null> {
  const { dataExport } = await api.call(dataExportEndpoints.get, {});
  if (dataExport?.state !== 'ready') await deleteArchiveFiles(files);
  return dataExport;
}

/** Downloads the part of the archive that is not on the phone yet, and opens the share sheet. */
export async function shareArchive(
  runtime: AccountRuntime,
  { id: exportId, byteCount, createdAt }: DataExport,
  options: { signal: AbortSignal; onProgress: (receivedByteCount: number) => void },
): Promise<void> {
  const { files, services } = runtime;
  const path = `${ARCHIVE_DIRECTORY}/${exportId}.zip`;
  const storedByteCount = await files.getByteCount(path);
  if (storedByteCount === 0) await deleteArchiveFiles(files);
  options.onProgress(storedByteCount);
  await downloadFile(runtime, {
    ...options,
    endpoint: dataExportEndpoints.download,
    input: { params: { exportId } },
    byteCount,
    path,
  });
  await services.shareSheet.shareFile({
    name: `kelok-${formatCalendarDate(createdAt)}.zip`,
    mimeType: ZIP_MIME_TYPE,
    content: { storedPath: files.resolvePath(path) },
  });
}
