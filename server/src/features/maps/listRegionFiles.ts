import { readdir, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import type { MapRegion } from '@kelok/core';

import type { ServerContext } from '../../context';
import { readRegionFile } from './readRegionFile';

const REGION_FILE_PATTERN = /^[^.].*\.pmtiles$/i;

interface RegionFile {
  path: string;
  region: MapRegion;
}

/** A checksum reads the whole file, so it is kept until the file changes. */
const cacheByPath = new Map<string, { version: string; region: Promise<MapRegion> }>();

async function readCachedRegion(path: string): Promise<MapRegion> {
  const { size, ctimeMs } = await stat(path);
  const version = `${size}:${ctimeMs}`;
  let entry = cacheByPath.get(path);
  if (entry?.version !== version) {
    entry = { version, region: readRegionFile(path) };
    cacheByPath.set(path, entry);
  }
  return entry.region;
}

/** Reads the directory on each call, so the operator can change it without a restart. */
export async function listRegionFiles({ config, logger }: ServerContext): Promise<RegionFile[]> {
  const directory = config.MAP_REGION_DIRECTORY;
  if (!directory) return [];

  const fileNames = (await readdir(directory)).filter((name) => REGION_FILE_PATTERN.test(name));
  const regionFiles: RegionFile[] = [];
  for (const fileName of fileNames) {
    const path = resolve(directory, fileName);
    try {
      regionFiles.push({ path, region: await readCachedRegion(path) });
    } catch (error) {
      cacheByPath.delete(path);
      logger.warn({ fileName, reason: String(error) }, 'map region skipped');
    }
  }
  return regionFiles.sort((a, b) => a.region.name.localeCompare(b.region.name));
}
