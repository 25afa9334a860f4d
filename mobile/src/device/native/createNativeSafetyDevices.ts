import { Platform } from 'react-native';

import { getAlarmModule } from '../../../modules/kelok-safety';
import type { SafetyDevices } from '../SafetyDevices';
import { iosAlarm } from './iosAlarm';
import { nativeAddressBook } from './nativeAddressBook';
import { nativeBattery } from './nativeBattery';
import { androidMotion, iosMotion } from './nativeMotion';
import { nativeSosShortcut } from './nativeSosShortcut';
import { nativeTelephony } from './nativeTelephony';

export function createNativeSafetyDevices(): SafetyDevices {
  const isAndroid = Platform.OS === 'android';
  return {
    battery: nativeBattery,
    motion: isAndroid ? androidMotion : iosMotion,
    alarm: isAndroid ? getAlarmModule() : iosAlarm,
    telephony: nativeTelephony,
    addressBook: nativeAddressBook,
    sosShortcut: nativeSosShortcut,
  };
}
