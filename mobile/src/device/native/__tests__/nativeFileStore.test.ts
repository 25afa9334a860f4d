import { beforeEach, expect, jest, test } from '@jest/globals';
import { Paths } from 'expo-file-system';

import { nativeFileStore } from '../nativeFileStore';

let mockFile;

jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Paths: { document: 'file:///documents' },
  File: jest.fn(() => mockFile),
  Directory: jest.fn(() => mockFile),
}));

beforeEach(() => {
  Paths.availableDiskSpace = 1e9;
  mockFile = {
    exists: true,
    uri: 'file:///documents/photos/a.jpg',
    name: 'a.jpg',
    parentDirectory: { create: jest.fn() },
    write: jest.fn(),
    move: jest.fn(),
  };
});

test('creates missing parent directories before a write', async () => {
  await nativeFileStore.writeText('a/b.json', '{}');

  expect(mockFile.parentDirectory.create).toHaveBeenCalledWith({
    intermediates: true,
    idempotent: true,
  });
});

test('appends without truncating', async () => {
  await nativeFileStore.appendText('log', 'line');

  expect(mockFile.write).toHaveBeenCalledWith('line', { append: true });
});

test('rejects an append on a nearly full disk before the native call', async () => {
  Paths.availableDiskSpace = 500_000;

  await expect(nativeFileStore.appendText('log', 'line')).rejects.toThrow('cannot append to log');
  expect(mockFile.write).not.toHaveBeenCalled();
});

test.each(['moveFile', 'importFile'])('%s overwrites the destination', async (method) => {
  await nativeFileStore[method]('source', 'destination');

  expect(mockFile.move).toHaveBeenCalledWith(mockFile, { overwrite: true });
});

test('reads text that ends in half of a character', async () => {
  mockFile.bytes = async () => new TextEncoder().encode('okไ').slice(0, -1);

  expect(await nativeFileStore.readText('log')).toBe('ok\uFFFD');
});

test('closes the handle when a ranged read fails', async () => {
  const handle = {
    close: jest.fn(),
    readBytes() {
      throw new Error('EIO');
    },
  };
  mockFile.open = () => handle;

  await expect(nativeFileStore.readBytes('map', 0, 8)).rejects.toThrow('EIO');
  expect(handle.close).toHaveBeenCalled();
});

test('names a form part by its URI', async () => {
  expect(await nativeFileStore.createFormPart('photos/a.jpg', 'image/jpeg')).toEqual({
    uri: 'file:///documents/photos/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test.each([
  ['readText', null],
  ['createFormPart', null],
  ['getByteCount', 0],
  ['listFileNames', []],
  ['deleteFile', undefined],
  ['deleteDirectory', undefined],
])('%s returns %j for a missing path', async (method, expected) => {
  mockFile.exists = false;

  expect(await nativeFileStore[method]('missing')).toEqual(expected);
});
