import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { latitudeSchema, longitudeSchema } from '../contract/primitives';

/**
 * A file's checksum is the SHA-256 of the concatenated SHA-256 digests of its blocks of this size.
 * Unlike a whole-file hash, a phone can compute it in steps that leave the screen responsive.
 */
export const CHECKSUM_BLOCK_BYTE_COUNT = 1024 * 1024;

export const mapRegionSchema = z.object({
  /** The same for every version of a region. */
  id: z.hex().length(16),
  name: z.string(),
  bounds: z.object({
    west: longitudeSchema,
    south: latitudeSchema,
    east: longitudeSchema,
    north: latitudeSchema,
  }),
  byteCount: z.int(),
  checksum: z.hash('sha256'),
});
export type MapRegion = z.infer<typeof mapRegionSchema>;

export const mapRegionEndpoints = {
  list: {
    method: 'get',
    path: '/map-regions',
    summary: 'List the offline map regions',
    response: z.object({ items: z.array(mapRegionSchema) }),
  },
  download: {
    method: 'get',
    path: '/map-regions/:id/:checksum',
    summary: 'Get a byte range of a PMTiles file; 404 once a newer version has replaced it',
    rawResponse: { statuses: [200, 206], contentType: 'application/vnd.pmtiles' },
    params: mapRegionSchema.pick({ id: true, checksum: true }),
  },
} as const satisfies Record<string, Endpoint>;
