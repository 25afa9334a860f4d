import { beforeEach, expect, jest, test } from '@jest/globals';
import { mapRegionEndpoints } from '@kelok/core';

import { RESERVED_BYTE_COUNT } from '@/lib/downloads/downloadFile';

import { createRegion, installRegion, serveRegion } from '../../../../test/mapRegions';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { getRegionPath } from '../regionState';

const REGION = createRegion();
const UPDATED_REGION = createRegion(2);
const FIRST_RANGE = 'bytes=0-524287';

let phone;
beforeEach(async () => {
  phone = await createSignedInPhone();
});

const getOfflineMaps = () => phone.accountRuntime.offlineMaps;
const getState = () => getOfflineMaps().store.getState();
const listFiles = () => phone.accountRuntime.files.listFileNames('maps');

async function startInterruptedDownload(region = REGION) {
  serveRegion(phone, { maxRangeCount: 1 });
  void getOfflineMaps().startDownload(region);
  await flushPromises();
}

function setTextReply(status, text) {
  phone.api.setHandler(mapRegionEndpoints.download, () => ({
    status,
    data: Uint8Array.from(Buffer.from(text)).buffer,
  }));
}

test('a downloaded region is still installed after a restart', async () => {
  await installRegion(phone);

  await phone.restartApp();

  expect(getState()).toEqual({ installed: [REGION], downloads: [] });
});

test('a kill at the moment a download ends keeps the region installed', async () => {
  let restart;
  getOfflineMaps().store.subscribe(({ downloads }) => {
    if (downloads.length === 0) restart ??= phone.restartApp();
  });

  await installRegion(phone);
  await restart;

  expect(getState()).toEqual({ installed: [REGION], downloads: [] });
});

test('continues from the received bytes when the signal returns', async () => {
  await startInterruptedDownload();
  await phone.setState({ isOnline: false });
  serveRegion(phone);

  await phone.setState({ isOnline: true });

  expect(getState().installed).toEqual([REGION]);
  expect(phone.api.requests.filter(({ range }) => range === FIRST_RANGE)).toHaveLength(1);
});

test('restores an interrupted download as paused', async () => {
  await startInterruptedDownload();

  await phone.restartApp();

  expect(getState().downloads).toMatchObject([{ status: 'paused', receivedByteCount: 524_288 }]);
});

test('a paused download does not retry', async () => {
  await startInterruptedDownload();
  serveRegion(phone);

  await getOfflineMaps().pauseDownload(REGION.id);
  await phone.advanceTime(120_000);

  expect(getState().downloads).toMatchObject([{ status: 'paused', receivedByteCount: 524_288 }]);
});

test('does not store the page of a captive portal', async () => {
  setTextReply(200, '<html>Sign in to the Wi-Fi</html>');

  void getOfflineMaps().startDownload(REGION);
  await flushPromises();

  expect(getState().downloads).toMatchObject([{ status: 'waiting', receivedByteCount: 0 }]);
});

test('deletes a download whose checksum is wrong', async () => {
  serveRegion(phone, { fillByte: 9 });

  await getOfflineMaps().startDownload(REGION);

  expect(getState()).toMatchObject({ installed: [], downloads: [{ status: 'damaged' }] });
  expect(await listFiles()).toEqual([]);
});

test('reports a version that the server has replaced', async () => {
  setTextReply(404, '{"code":"not_found"}');

  await getOfflineMaps().startDownload(REGION);

  expect(getState().downloads).toMatchObject([{ status: 'replaced' }]);
});

test('refuses a download that would use the reserved space', async () => {
  jest
    .spyOn(phone.services.files, 'getFreeByteCount')
    .mockResolvedValue(RESERVED_BYTE_COUNT + REGION.byteCount - 1);

  await installRegion(phone);

  expect(getState().downloads).toMatchObject([{ status: 'noSpace', receivedByteCount: 0 }]);
});

test('an update replaces the previous file', async () => {
  await installRegion(phone);
  serveRegion(phone, { fillByte: 2 });

  await getOfflineMaps().startDownload(UPDATED_REGION);

  expect(getState().installed).toEqual([UPDATED_REGION]);
  expect(await listFiles()).toEqual([expect.stringContaining(UPDATED_REGION.checksum)]);
});

test('a cancelled update keeps the installed version', async () => {
  await installRegion(phone);
  await startInterruptedDownload(UPDATED_REGION);

  await getOfflineMaps().cancelDownload(REGION.id);

  expect(getState()).toEqual({ installed: [REGION], downloads: [] });
  expect(await listFiles()).toEqual([expect.stringContaining(REGION.checksum)]);
});

test('verification removes a file that was damaged after its download', async () => {
  await installRegion(phone);
  await phone.accountRuntime.files.appendBytes(getRegionPath(REGION), Uint8Array.of(0));

  expect(await getOfflineMaps().verifyRegion(REGION)).toBe(false);

  expect(await listFiles()).toEqual([]);
});

test('forgets an installed region whose file is gone', async () => {
  await installRegion(phone);
  await phone.accountRuntime.files.deleteFile(getRegionPath(REGION));

  await phone.restartApp();

  expect(getState().installed).toEqual([]);
});
