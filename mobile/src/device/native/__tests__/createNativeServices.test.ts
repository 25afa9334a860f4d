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
  process.env.EXPO_PUBLIC_OPERATOR_NAME = 'Example Rides Ltd';
  process.env.EXPO_PUBLIC_OPERATOR_ADDRESS = '1 Example Road, Singapore';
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

test('names the operator from the settings of the build', () => {
  expect(createNativeServices().operator).toEqual({
    name: 'Example Rides Ltd',
    address: '1 Example Road, Singapore',
  });
});
