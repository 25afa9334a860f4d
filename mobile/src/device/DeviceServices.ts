import type { CreateAxiosDefaults } from 'axios';
import type { ComponentType } from 'react';
import type { StoreApi } from 'zustand';

import type { ClientSocket } from './ClientSocket';
import type { Clock } from './Clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStore } from './FileStore';
import type { LocalNotifier } from './LocalNotifier';
import type { LocationProvider } from './LocationProvider';
import type { MapRenderers } from './MapRenderer';
import type { PlatformSignIn } from './PlatformSignIn';
import type { PushReceiver } from './PushReceiver';
import type { ShareSheet } from './ShareSheet';
import type { TextInputComponent } from './TextInputComponent';
import type { PhotoService } from './PhotoService';
import type { SafetyDevices } from './SafetyDevices';
import type { TokenStore } from './TokenStore';

export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

/** Everything that the app needs from the phone. An entry point constructs it. */
export interface DeviceServices extends SafetyDevices {
  http: { baseURL: string; adapter: CreateAxiosDefaults['adapter'] };
  /** Who runs the service, as the legal texts name them. */
  operator: { name: string; address: string };
  createSocket(url: string): ClientSocket;
  status: Omit<StoreApi<DeviceStatus>, 'setState'>;
  clock: Clock;
  files: FileStore;
  tokenStore: TokenStore;
  location: LocationProvider;
  notifier: LocalNotifier;
  push: PushReceiver;
  platformSignIn: PlatformSignIn;
  maps: MapRenderers;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  photos: PhotoService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SheetTextInput: TextInputComponent;
  openAppSettings(): Promise<void>;
}
