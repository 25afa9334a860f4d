import { describe, expect, jest, test } from '@jest/globals';
import { setAudioModeAsync } from 'expo-audio';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Accelerometer } from 'expo-sensors';
import { sendSMSAsync } from 'expo-sms';

import { iosAlarm } from '../iosAlarm';
import { nativeAddressBook } from '../nativeAddressBook';
import { androidMotion, iosMotion } from '../nativeMotion';
import { nativeTelephony } from '../nativeTelephony';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => ({ play: jest.fn(), pause: jest.fn() }),
}));
jest.mock('expo-contacts', () => ({
  Contact: { presentPicker: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
  Gyroscope: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));
jest.mock('../../../../modules/kelok-safety', () => ({
  getMotionModule: () => ({
    addListener: (_name, listener) =>
      listener({ values: [5, 1, 2, 3, 4, 5, 6, 10, 0, 0, 1, 0, 0, 0] }),
    startSampling: () => 8,
  }),
}));

test('decodes a batch of the Android module', () => {
  const listener = jest.fn();

  androidMotion.startSampling(listener);

  expect(listener).toHaveBeenCalledWith([
    { timeMs: 5, accelerationG: { x: 1, y: 2, z: 3 }, rotationRadS: { x: 4, y: 5, z: 6 } },
    { timeMs: 10, accelerationG: { x: 0, y: 0, z: 1 }, rotationRadS: { x: 0, y: 0, z: 0 } },
  ]);
});

test('batches iOS samples by 20, with times in milliseconds', () => {
  const listener = jest.fn();
  iosMotion.startSampling(listener);
  const [emitSample] = Accelerometer.addListener.mock.lastCall;

  for (let count = 0; count < 25; count++) emitSample({ x: 0, y: 0, z: -1, timestamp: 2 });

  expect(listener.mock.calls).toMatchObject([[Array(20).fill({ timeMs: 2000 })]]);
});

test('plays the iOS alarm in the background and in silent mode', async () => {
  await iosAlarm.startAlarm();
  await iosAlarm.stopAlarm();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  });
});

test('opens the composer for one recipient', async () => {
  await nativeTelephony.openSmsComposer('+66812345678', 'text');

  expect(sendSMSAsync).toHaveBeenCalledWith('+66812345678', 'text');
});

describe('the address book', () => {
  test('returns the name and every number', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    Contact.presentPicker.mockResolvedValue({
      getFullName: async () => 'Dewi',
      getPhones: async () => [{ number: '0812' }, {}, { number: '0857' }],
    });

    expect(await nativeAddressBook.pickEntry()).toEqual({
      name: 'Dewi',
      phoneNumbers: ['0812', '0857'],
    });
  });

  test('returns denied without the permission', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativeAddressBook.pickEntry()).toBe('denied');
  });

  test('returns denied for a contact outside a limited grant', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });
    Contact.presentPicker.mockResolvedValue({
      getPhones: () => Promise.reject(new Error('not found')),
    });

    expect(await nativeAddressBook.pickEntry()).toBe('denied');
  });
});
