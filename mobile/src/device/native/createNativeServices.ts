import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Linking } from 'react-native';

import type { DeviceServices } from '../DeviceServices';
import type { TextInputComponent } from '../TextInputComponent';
import { createNativePushReceiver } from './createNativePushReceiver';
import { createNativeSafetyDevices } from './createNativeSafetyDevices';
import { createNativeStatus } from './createNativeStatus';
import { nativeClock } from './nativeClock';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileStore } from './nativeFileStore';
import { nativeLocation } from './nativeLocation';
import { nativeMaps } from './nativeMaps';
import { nativeNotifier } from './nativeNotifier';
import { nativePhotos } from './nativePhotos';
import { nativeShareSheet } from './nativeShareSheet';
import { nativePlatformSignIn } from './nativePlatformSignIn';
import { nativeTokenStore } from './nativeTokenStore';

/** The caller passes `value`, because Expo inlines only a literal `process.env.EXPO_PUBLIC_*`. */
function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set when the bundle was built`);
  return value;
}

export function createNativeServices(): DeviceServices {
  const baseURL = requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  return {
    // The global fetch throws on form parts that name a file by URI.
    http: { baseURL, adapter: 'xhr' },
    operator: {
      name: requireSetting('EXPO_PUBLIC_OPERATOR_NAME', process.env.EXPO_PUBLIC_OPERATOR_NAME),
      address: requireSetting(
        'EXPO_PUBLIC_OPERATOR_ADDRESS',
        process.env.EXPO_PUBLIC_OPERATOR_ADDRESS,
      ),
    },
    createSocket: (url) => new WebSocket(url),
    status: createNativeStatus(),
    clock: nativeClock,
    files: nativeFileStore,
    tokenStore: nativeTokenStore,
    location: nativeLocation,
    notifier: nativeNotifier,
    ...createNativeSafetyDevices(),
    push: createNativePushReceiver(),
    platformSignIn: nativePlatformSignIn,
    maps: nativeMaps,
    documentPicker: nativeDocumentPicker,
    shareSheet: nativeShareSheet,
    photos: nativePhotos,
    DateTimePicker: NativeDateTimePicker,
    // Its ref is a TextInput, which the library declares with Gesture Handler's type.
    SheetTextInput: BottomSheetTextInput as TextInputComponent,
    openAppSettings: () => Linking.openSettings(),
  };
}
