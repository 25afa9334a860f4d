import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { idSchema, timestampSchema } from '../contract/primitives';

export const ZIP_MIME_TYPE = 'application/zip';

const dataExportSchema = z.object({
  id: idSchema,
  state: z.enum(['preparing', 'ready', 'failed']),
  /** Final once `state` is `ready`. */
  byteCount: z.int(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type DataExport = z.infer<typeof dataExportSchema>;

export const dataExportEndpoints = {
  get: {
    method: 'get',
    path: '/me/export',
    summary: "Get the current archive of the account's data, if there is one",
    response: z.object({ dataExport: dataExportSchema.nullable() }),
  },
  create: {
    method: 'post',
    path: '/me/export',
    summary: 'Start an archive that replaces the current one, unless one is being prepared',
    response: dataExportSchema,
  },
  download: {
    method: 'get',
    path: '/me/export/:exportId',
    summary: 'Get the ZIP file of a ready archive, or a byte range of it',
    rawResponse: { statuses: [200, 206], contentType: ZIP_MIME_TYPE },
    params: z.object({ exportId: idSchema }),
  },
} satisfies Record<string, Endpoint>;
