import { expect, jest, test } from '@jest/globals';
import { getBatteryLevelAsync } from 'expo-battery';

import { nativeBattery } from '../nativeBattery';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));

test.each([
  [0.759999, 76],
  [0, 0],
  [-1, null],
])('maps the level %s to %s', async (level, expected) => {
  getBatteryLevelAsync.mockResolvedValue(level);

  expect(await nativeBattery.getPercent()).toBe(expected);
});
