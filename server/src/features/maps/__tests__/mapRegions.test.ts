import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildEndpointPath, CHECKSUM_BLOCK_BYTE_COUNT, mapRegionEndpoints } from '@kelok/core';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createRegionArchive } from '../../../../../dev/maps/createRegionArchive';
import { writeSampleRegion } from '../../../../../dev/maps/writeSampleRegion';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const directory = await mkdtemp(join(tmpdir(), 'kelok-regions-'));
const { context, url, callApi } = await startTestServer({
  MAP_REGION_DIRECTORY: directory,
  LOG_LEVEL: 'error',
});
const rider = await createUser(context);
beforeEach(() => mkdir(directory, { recursive: true }));
afterEach(() => rm(directory, { recursive: true }));

async function listRegions() {
  return (await callApi(rider, mapRegionEndpoints.list)).body.items;
}

function fetchRange(region, range) {
  return fetch(url + buildEndpointPath(mapRegionEndpoints.download, region), {
    headers: { authorization: `Bearer ${rider.token}`, range },
  });
}

test('lists a region with its name, size and bounds', async () => {
  const road = [
    { lat: -7, lng: 107 },
    { lat: -6.9, lng: 107.2 },
  ];
  const archive = createRegionArchive({ road, townName: 'Cianjur' });
  await writeFile(join(directory, 'Jawa_Barat.PMTILES'), archive);

  expect(await listRegions()).toMatchObject([
    {
      name: 'Jawa Barat',
      byteCount: archive.length,
      bounds: { west: 106.95, south: -7.05, east: 107.25, north: -6.85 },
    },
  ]);
});

test('the checksum is the hash of the block hashes', async () => {
  const content = await readFile(await writeSampleRegion(directory, 'Da Nang'));
  const hashBytes = (bytes) => createHash('sha256').update(bytes).digest();
  const blocks = [
    content.subarray(0, CHECKSUM_BLOCK_BYTE_COUNT),
    content.subarray(CHECKSUM_BLOCK_BYTE_COUNT),
  ];

  const [region] = await listRegions();

  expect(region.checksum).toBe(hashBytes(Buffer.concat(blocks.map(hashBytes))).toString('hex'));
});

test('lists the valid regions beside a file that is not PMTiles', async () => {
  await writeFile(join(directory, 'Broken.pmtiles'), 'not an archive');
  await writeSampleRegion(directory, 'Da Nang');

  expect(await listRegions()).toMatchObject([{ name: 'Da Nang' }]);
});

test('omits a file that is only partly copied', async () => {
  await truncate(await writeSampleRegion(directory, 'Da Nang'), 500);

  expect(await listRegions()).toEqual([]);
});

test('serves a byte range', async () => {
  const content = await readFile(await writeSampleRegion(directory, 'Đà Nẵng 100%'));
  const [region] = await listRegions();

  const response = await fetchRange(region, 'bytes=100-4099');

  expect(response.status).toBe(206);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(content.subarray(100, 4100));
});

test('returns 400 for a range beyond the end of the file', async () => {
  await writeSampleRegion(directory, 'Da Nang');
  const [region] = await listRegions();

  const response = await fetchRange(region, 'bytes=9000000-');

  expect(await response.json()).toMatchObject({ code: 'invalid_request' });
});

test('a replaced file keeps its id and gets a new checksum', async () => {
  await writeSampleRegion(directory, 'Da Nang');
  const [previous] = await listRegions();

  await writeSampleRegion(directory, 'Da Nang', { townName: 'Lăng Cô' });

  const [current] = await listRegions();
  expect(current.id).toBe(previous.id);
  expect(current.checksum).not.toBe(previous.checksum);
});

test('returns 404 for a range of a replaced version', async () => {
  await writeSampleRegion(directory, 'Da Nang');
  const [previous] = await listRegions();

  await writeSampleRegion(directory, 'Da Nang', { townName: 'Lăng Cô' });

  expect((await fetchRange(previous, 'bytes=0-9')).status).toBe(404);
});

test('returns 401 for a download without a session', async () => {
  await writeSampleRegion(directory, 'Da Nang');
  const [region] = await listRegions();

  expect((await callApi(null, mapRegionEndpoints.download, { params: region })).status).toBe(401);
});
