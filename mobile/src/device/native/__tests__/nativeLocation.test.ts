import { expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { defineLocationTask, nativeLocation } from '../nativeLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
}));

test('starts unfiltered 1 Hz updates that never pause', async () => {
  await nativeLocation.startUpdates({ title: 'Title', body: 'Body' });

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Title', killServiceOnDestroy: false },
  });
});

test('maps the platform’s markers for unknown values to null', async () => {
  const listener = jest.fn();
  nativeLocation.setFixListener(listener);
  defineLocationTask();
  const unknown = Platform.OS === 'ios' ? -1 : 0;
  const coords = {
    latitude: 16,
    longitude: 108,
    accuracy: 5,
    altitude: 0,
    altitudeAccuracy: unknown,
    speed: unknown,
  };

  await TaskManager.defineTask.mock.lastCall[1]({
    data: { locations: [{ coords, timestamp: 1000 }] },
  });

  expect(listener).toHaveBeenCalledWith([
    { t: 1000, lat: 16, lng: 108, accuracyM: 5, altM: null, altAccuracyM: null, speedMs: null },
  ]);
});

test.each([
  ['disabled', false, { granted: true }],
  ['undetermined', true, { status: 'undetermined' }],
  ['denied', true, { status: 'denied' }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['granted', true, { granted: true, android: { accuracy: 'fine' } }],
])(
  'access is %s with services enabled %s and permission %j',
  async (expected, isEnabled, permission) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await nativeLocation.getAccess()).toBe(expected);
  },
);
