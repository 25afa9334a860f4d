import { getBatteryLevelAsync } from 'expo-battery';

import type { Battery } from '../SafetyDevices';

export const nativeBattery: Battery = {
  async getPercent() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
};
