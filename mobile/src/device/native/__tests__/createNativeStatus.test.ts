import { expect, jest, test } from '@jest/globals';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNativeStatus } from '../createNativeStatus';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test('turns off the reachability requests', () => {
  createNativeStatus();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const status = createNativeStatus();
  const [listener] = addEventListener.mock.lastCall;

  listener({ isConnected });

  expect(status.getState().isOnline).toBe(expected);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('maps the app state %s to isForeground %s', (appState, expected) => {
  const status = createNativeStatus();
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener(appState);

  expect(status.getState().isForeground).toBe(expected);
});
