import { getDocumentAsync } from 'expo-document-picker';

import { nativeDocumentPicker } from '../nativeDocumentPicker';

const mockHandle = { close: jest.fn() };
const mockFile = { size: 1234, open: () => mockHandle, delete: jest.fn() };

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ assets: [{ name: 'RIDE.GPX', uri: 'file:///1' }] })),
}));
jest.mock('expo-file-system', () => ({
  File: function () {
    return mockFile;
  },
}));

test('offers every type, and asks for a readable copy', async () => {
  await nativeDocumentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('takes the size from the copy', async () => {
  expect(await nativeDocumentPicker.pickDocument()).toMatchObject({ byteCount: 1234 });
});

test('deletes the copy on close', async () => {
  (await nativeDocumentPicker.pickDocument()).close();

  expect(mockFile.delete).toHaveBeenCalled();
});

test('returns null when the rider cancels', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocument()).toBeNull();
});
