import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createRoadFixes } from '../tracks/createRoadFixes';
import { ROADS } from '../tracks/roads';
import { createRegionArchive } from './createRegionArchive';

/** Offers a region called `name` that shows the Hai Van Pass, and returns the path of its file. */
export async function writeSampleRegion(
  directory: string,
  name: string,
  { townName = 'Hải Vân', minByteCount = 2_000_000 } = {},
): Promise<string> {
  const path = join(directory, `${name}.pmtiles`);
  const road = createRoadFixes(ROADS.haiVan);
  await mkdir(directory, { recursive: true });
  await writeFile(path, createRegionArchive({ road, townName, minByteCount }));
  return path;
}
