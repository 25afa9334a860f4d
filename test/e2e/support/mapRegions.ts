import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const RANGE_URL_PATTERN = '**/map-regions/*/*';

export const regionFixtures = {
  /** An empty `MAP_REGION_DIRECTORY` for one test. */
  regionDirectory: async ({ server }, provide) => {
    const directory = await mkdtemp(join(tmpdir(), 'kelok-regions-'));
    server.context.config.MAP_REGION_DIRECTORY = directory;
    await provide(directory);
    server.context.config.MAP_REGION_DIRECTORY = undefined;
    await rm(directory, { recursive: true });
  },
};

/** Leaves every range but a file's first unanswered, until the returned function is called. */
export async function stallDownloads({ page }) {
  await page.route(RANGE_URL_PATTERN, async (route, request) => {
    if (request.headers().range?.startsWith('bytes=0-')) await route.continue();
  });
  return () => page.unroute(RANGE_URL_PATTERN);
}

/** Returns the features that the offline map has drawn. */
export function listDrawnFeatures({ page }) {
  return page.evaluate(() =>
    (window.kelokOfflineMap?.queryRenderedFeatures() ?? []).map(({ layer, properties }) => ({
      layerId: layer.id,
      name: properties.name,
    })),
  );
}
