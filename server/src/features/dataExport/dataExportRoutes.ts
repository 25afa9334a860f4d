import { pipeline } from 'node:stream/promises';

import { dataExportEndpoints, ZIP_MIME_TYPE, type DataExport } from '@kelok/core';
import type { Request, Response } from 'express';

import type { MediaStorage } from '../../adapters/MediaStorage';
import { ApiError } from '../../http/ApiError';
import { defineRoute } from '../../http/defineRoute';
import { readByteRange } from './archiveParts';
import { findCurrentExport, startExport } from './dataExportService';

async function sendArchive(
  storage: MediaStorage,
  { id, byteCount }: DataExport,
  request: Request,
  response: Response,
): Promise<void> {
  const ranges = request.range(byteCount);
  if (typeof ranges === 'number') {
    throw new ApiError('invalid_request', `Range is malformed or outside ${byteCount} bytes`);
  }
  const { start, end } = ranges?.[0] ?? { start: 0, end: byteCount - 1 };
  if (ranges) response.status(206).set('Content-Range', `bytes ${start}-${end}/${byteCount}`);
  response.type(ZIP_MIME_TYPE).set('Content-Length', String(end + 1 - start));
  try {
    await pipeline(readByteRange(storage, id, { start, end }), response);
  } catch (error) {
    // A phone that loses its signal during the transfer is not a server error.
    if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}

export const dataExportRoutes = [
  defineRoute(dataExportEndpoints.get, 'signedIn', async ({ db, clock }, { viewer }) => ({
    dataExport: await findCurrentExport(db, viewer.id, clock.now()),
  })),
  defineRoute(dataExportEndpoints.create, 'signedIn', (context, { viewer }) =>
    startExport(context, viewer.id),
  ),
  defineRoute(
    dataExportEndpoints.download,
    'signedIn',
    async ({ db, clock, mediaStorage }, { viewer, params: { exportId }, request, response }) => {
      const dataExport = await findCurrentExport(db, viewer.id, clock.now());
      if (dataExport?.id !== exportId || dataExport.state !== 'ready') {
        throw new ApiError('not_found', `export ${exportId} is not a ready export of the account`);
      }
      await sendArchive(mediaStorage, dataExport, request, response);
    },
  ),
];
