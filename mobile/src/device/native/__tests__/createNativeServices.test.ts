import { beforeEach, expect, jest, test } from '@jest/globals';

import { createNativeServices } from '../createNativeServices';

jest.mock('@gorhom/bottom-sheet', () => ({}));
jest.mock('../createNativePushReceiver', () => ({ createNativePushReceiver: jest.fn() }));
jest.mock('../createNativeSafetyDevices', () => ({ createNativeSafetyDevices: jest.fn() }));
jest.mock('../createNativeStatus', () => ({ createNativeStatus: jest.fn() }));
jest.mock('../GoogleMap', () => ({ GoogleMap: 'GoogleMap' }));
jest.mock('../MapLibreMap', () => ({}));
jest.mock('../NativeDateTimePicker', () => ({}));
jest.mock('../nativeLocation', () => ({}));
jest.mock('../nativeNotifier', () => ({}));
jest.mock('../nativePhotos', () => ({}));
jest.mock('../nativePlatformSignIn', () => ({}));
jest.mock('../nativeShareSheet', () => ({}));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.kelok.test';
});

test('sends requests through XMLHttpRequest, which can upload a file by URI', () => {
  expect(createNativeServices().http).toEqual({
    baseURL: 'https://api.kelok.test',
    adapter: 'xhr',
  });
});

test('has no online map in a build with no Google Maps key', () => {
  expect(createNativeServices().maps.OnlineMap).toBeNull();
});

test('throws in a build with no server address', () => {
  delete process.env.EXPO_PUBLIC_API_URL;

  expect(createNativeServices).toThrow('EXPO_PUBLIC_API_URL');
});
