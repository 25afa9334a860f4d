import { mapRegionSchema, type MapRegion } from '@kelok/core';
import { z } from 'zod';

import { indexById } from '@/lib/indexById';

export const REGION_DIRECTORY = 'maps';
export const REGION_LIST_QUERY_KEY = ['mapRegions', 'list'];

export const regionIndexSchema = z.object({
  version: z.literal(1),
  installed: z.array(mapRegionSchema),
  incomplete: z.array(mapRegionSchema),
});

export type DownloadFailure = 'noSpace' | 'damaged' | 'replaced' | 'failed';
type DownloadStatus = 'downloading' | 'waiting' | 'verifying' | 'paused' | DownloadFailure;

export interface RegionDownload {
  region: MapRegion;
  status: DownloadStatus;
  receivedByteCount: number;
}

/** A region is in both lists while it is updated, so its old version stays usable. */
export interface OfflineMapsState {
  installed: MapRegion[];
  downloads: RegionDownload[];
}

/** What the server offers, what the phone holds and what it is fetching, of one region. */
export interface RegionItem {
  /** The newest known version. */
  region: MapRegion;
  installed?: MapRegion;
  download?: RegionDownload;
}

export function getRegionPath({ id, checksum }: MapRegion): string {
  return `${REGION_DIRECTORY}/${id}-${checksum}.pmtiles`;
}

/** Sorted by name. A region that the server no longer offers stays listed while it is on the phone. */
export function listRegionItems(
  offered: readonly MapRegion[],
  { installed, downloads }: OfflineMapsState,
): RegionItem[] {
  const versions = [...installed, ...downloads.map(({ region }) => region), ...offered];
  const newestById = indexById(versions);
  return [...newestById.values()]
    .sort((a, b) => a.name.localeCompare(b.name))
    .map((region) => ({
      region,
      installed: installed.find(({ id }) => id === region.id),
      download: downloads.find((download) => download.region.id === region.id),
    }));
}
