import { beforeEach, expect, jest, test } from '@jest/globals';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { nativePhotos } from '../nativePhotos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
beforeEach(() => void jest.resetAllMocks());

function mockImage(width, height) {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => image,
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test('limits the library picker to the remaining number of images', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.heic' }],
  });

  expect(await nativePhotos.pickImages('library', 3)).toEqual(['file:///a.heic']);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: 3,
    orderedSelection: true,
  });
});

test('returns no image when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.pickImages('library', 1)).toEqual([]);
});

test('does not open the camera when its permission is refused', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativePhotos.pickImages('camera', 1)).toEqual([]);

  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [true, false],
  [false, true],
])('with canAskAgain %s the camera is denied: %s', async (canAskAgain, expected) => {
  getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  expect(await nativePhotos.isSourceDenied('camera')).toBe(expected);
});

test.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])('resizes a %ix%i image with the calls %j', async (width, height, expectedCalls) => {
  const { context } = mockImage(width, height);

  await nativePhotos.renderJpeg('file:///a.heic', 2048);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('re-encodes as JPEG an image that needs no resizing', async () => {
  const { image } = mockImage(800, 600);

  await nativePhotos.renderJpeg('file:///a.heic', 2048);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the decoded image when saving fails', async () => {
  const { image, context } = mockImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(nativePhotos.renderJpeg('file:///a.heic', 2048)).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
