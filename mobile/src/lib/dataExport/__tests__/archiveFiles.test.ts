import { expect, test } from '@jest/globals';
import { dataExportEndpoints } from '@kelok/core';

import { createSignedInPhone } from '../../../../test/TestPhone';
import { fetchDataExport, shareArchive } from '../archiveFiles';

function shareTenByteArchive(phone) {
  phone.api.setHandler(dataExportEndpoints.download, ({ range }) => {
    const [start, end] = range.match(/\d+/g).map(Number);
    return { status: 206, data: new ArrayBuffer(end + 1 - start) };
  });
  return shareArchive(
    phone.accountRuntime,
    { id: 'new', byteCount: 10, createdAt: '2026-03-01T20:00:00.000Z' },
    { signal: new AbortController().signal, onProgress: () => undefined },
  );
}

test('names the shared file by the local date', async () => {
  const phone = await createSignedInPhone();

  await shareTenByteArchive(phone);

  expect(phone.services.shareSheet.store.getState().items).toMatchObject([
    { name: 'kelok-2026-03-02.zip', mimeType: 'application/zip' },
  ]);
});

test('continues an interrupted download', async () => {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.files.appendBytes('exports/new.zip', new Uint8Array(4));

  await shareTenByteArchive(phone);

  expect(phone.api.listRequests(dataExportEndpoints.download)).toMatchObject([
    { range: 'bytes=4-9' },
  ]);
});

test('deletes the file of an earlier archive', async () => {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.files.appendBytes('exports/old.zip', new Uint8Array(4));

  await shareTenByteArchive(phone);

  expect(await phone.accountRuntime.files.listFileNames('exports')).toEqual(['new.zip']);
});

test('deletes the partial download of an expired archive', async () => {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.files.appendBytes('exports/old.zip', new Uint8Array(4));
  phone.api.setResponse(dataExportEndpoints.get, { dataExport: null });

  await fetchDataExport(phone.accountRuntime);

  expect(await phone.accountRuntime.files.listFileNames('exports')).toEqual([]);
});
