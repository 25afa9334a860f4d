import type { StoreApi } from 'zustand';

import type { DeviceStatus } from '@/device/DeviceServices';
import type { NotificationAccess, NotificationResponse } from '@/device/LocalNotifier';
import type { LocationAccess } from '@/device/LocationProvider';

/** The conditions of the fake phone, which the panel and tests set and the fakes obey. */
export interface PhoneState extends DeviceStatus {
  accelerometerRangeG: number;
  batteryPercent: number;
  clockOffsetMs: number;
  hasGpsSignal: boolean;
  isAddressBookDenied: boolean;
  isMotionSensorSilent: boolean;
  isSosShortcutPending: boolean;
  isStorageFull: boolean;
  locationAccess: LocationAccess;
  notificationAccess: NotificationAccess;
  lastNotificationResponse: NotificationResponse | null;
  isCameraDenied: boolean;
  isPhotoLibraryDenied: boolean;
  /** How many photos the rider selects; 0 cancels. Like an old Android picker, it obeys no limit. */
  pickedPhotoCount: number;
  /** Picks files from the computer in place of sample pictures. */
  isPickingOwnPhotos: boolean;
  /** The address of the phone's Apple and Google accounts. */
  platformEmail: string;
  platformDialogOutcome: 'approved' | 'cancelled' | 'unavailable';
  pushToken: string | null;
  sessionToken: string | null;
}

export type PhoneStateStore = StoreApi<PhoneState>;

export const INITIAL_PHONE_STATE: PhoneState = {
  isOnline: true,
  isForeground: true,
  accelerometerRangeG: 16,
  batteryPercent: 80,
  clockOffsetMs: 0,
  hasGpsSignal: true,
  isAddressBookDenied: false,
  isMotionSensorSilent: false,
  isSosShortcutPending: false,
  isStorageFull: false,
  locationAccess: 'granted',
  notificationAccess: 'granted',
  lastNotificationResponse: null,
  isCameraDenied: false,
  isPhotoLibraryDenied: false,
  pickedPhotoCount: 1,
  isPickingOwnPhotos: false,
  platformEmail: 'new.rider@kelok.test',
  platformDialogOutcome: 'approved',
  pushToken: null,
  sessionToken: null,
};
