import { AxiosError, type AxiosAdapter } from 'axios';
import { TextInput } from 'react-native';

import type { DeviceServices } from '@/device/DeviceServices';

import { createFakeSafetyDevices, type FakeSafetyDevices } from './createFakeSafetyDevices';
import { FakeClock } from './FakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFileStore, type FakeDisk } from './FakeFileStore';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeNotifier } from './FakeNotifier';
import { FakePhotoService, type FakeGallery } from './FakePhotoService';
import { FakePlatformSignIn } from './FakePlatformSignIn';
import { FakePushReceiver } from './FakePushReceiver';
import { FakeShareSheet, type ViewCapture } from './FakeShareSheet';
import { FakeTokenStore } from './FakeTokenStore';
import type { PhoneStateStore } from './phoneState';
import { SAMPLE_OPERATOR } from './sampleOperator';

/** The fakes that have controls beyond their interface. */
export interface FakeServices extends DeviceServices {
  status: PhoneStateStore;
  clock: FakeClock;
  location: FakeLocationProvider;
  notifier: FakeNotifier;
  motion: FakeSafetyDevices['motion'];
  safetyOutputs: FakeSafetyDevices['safetyOutputs'];
  shareSheet: FakeShareSheet;
  push: FakePushReceiver;
}

/** What outlives the app's process. Passing the same values again simulates a restart. */
interface FakeHardware {
  state: PhoneStateStore;
  disk: FakeDisk;
  gallery?: FakeGallery;
  OfflineMap?: DeviceServices['maps']['OfflineMap'];
  documentPicker?: DeviceServices['documentPicker'];
  captureView?: ViewCapture;
  apiUrl: string;
  sendRequest: AxiosAdapter;
  createSocket: DeviceServices['createSocket'];
}

export function createFakeServices({
  state,
  disk,
  gallery,
  OfflineMap = () => null,
  documentPicker = { pickDocument: async () => null },
  captureView,
  apiUrl,
  sendRequest,
  createSocket,
}: FakeHardware): FakeServices {
  const clock = new FakeClock(state);
  const adapter: AxiosAdapter = (config) =>
    state.getState().isOnline
      ? sendRequest(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  return {
    http: { baseURL: apiUrl, adapter },
    operator: SAMPLE_OPERATOR,
    createSocket,
    ...createFakeSafetyDevices(state),
    status: state,
    clock,
    files: new FakeFileStore(state, disk),
    tokenStore: new FakeTokenStore(state),
    location: new FakeLocationProvider(state, clock),
    notifier: new FakeNotifier(state),
    push: new FakePushReceiver(state),
    platformSignIn: new FakePlatformSignIn(state, { baseURL: apiUrl, adapter }),
    maps: { OnlineMap: null, OfflineMap },
    photos: new FakePhotoService(state, gallery),
    documentPicker,
    shareSheet: new FakeShareSheet(captureView),
    DateTimePicker: FakeDateTimePicker,
    SheetTextInput: TextInput,
    // Stands for a rider who goes to Settings and allows everything.
    openAppSettings: async () =>
      void state.setState({
        locationAccess: 'granted',
        notificationAccess: 'granted',
        isAddressBookDenied: false,
        isCameraDenied: false,
        isPhotoLibraryDenied: false,
      }),
  };
}
