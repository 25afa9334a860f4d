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

/** `metro.config.ts` fails a release build that lacks one of the `EXPO_PUBLIC_*` settings. */
export function createNativeServices(): DeviceServices {
  return {
    // The global fetch throws on form parts that name a file by URI.
    http: { baseURL: process.env.EXPO_PUBLIC_API_URL ?? '', adapter: 'xhr' },
    operator: {
      name: process.env.EXPO_PUBLIC_OPERATOR_NAME ?? '',
      address: process.env.EXPO_PUBLIC_OPERATOR_ADDRESS ?? '',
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
