import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { nativeShareSheet } from '../nativeShareSheet';

const mockWrite = jest.fn();
const mockCopy = jest.fn();
const mockDeleteDirectory = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'UE5H') }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } },
  Directory: function (parent, name) {
    const uri = `${parent.uri}/${name}`;
    return { uri, exists: true, create: jest.fn(), delete: () => mockDeleteDirectory(uri) };
  },
  File: function (parent, name) {
    const uri = `${parent.uri}/${name}`;
    return { uri, write: mockWrite, copy: (destination) => mockCopy(uri, destination.uri) };
  },
}));

const GPX_FILE = { name: 'Ride.gpx', mimeType: 'application/gpx+xml', content: { text: '<gpx/>' } };

test('shares text as a named file in the cache directory', async () => {
  await nativeShareSheet.shareFile(GPX_FILE);

  expect(mockWrite).toHaveBeenCalledWith('<gpx/>');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/Ride.gpx', {
    mimeType: 'application/gpx+xml',
  });
});

test('deletes the file of the previous share', async () => {
  await nativeShareSheet.shareFile(GPX_FILE);

  expect(mockDeleteDirectory).toHaveBeenCalledWith('file:///cache/shared');
});

test('captures a view as a PNG', async () => {
  const view = {};

  await nativeShareSheet.shareFile({ name: 'Ride.png', mimeType: 'image/png', content: { view } });

  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'base64' });
  expect(mockWrite).toHaveBeenCalledWith('UE5H', { encoding: 'base64' });
});

test('shares a copy of a stored file', async () => {
  await nativeShareSheet.shareFile({ ...GPX_FILE, content: { storedPath: 'a/1.gpx' } });

  expect(mockCopy).toHaveBeenCalledWith(
    'file:///documents/a/1.gpx',
    'file:///cache/shared/Ride.gpx',
  );
});

test('passes a failure of the share sheet on', async () => {
  shareAsync.mockRejectedValueOnce(new Error('another share is in progress'));

  await expect(nativeShareSheet.shareFile(GPX_FILE)).rejects.toThrow('in progress');
});

test('shares a link as the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await nativeShareSheet.shareText('https://kelok.test/1');

  expect(Share.share).toHaveBeenCalledWith({ message: 'https://kelok.test/1' });
});
