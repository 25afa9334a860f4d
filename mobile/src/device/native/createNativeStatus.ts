import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { DeviceStatus } from '../DeviceServices';

export function createNativeStatus(): StoreApi<DeviceStatus> {
  const status = createStore<DeviceStatus>(() => ({
    isOnline: true,
    isForeground: AppState.currentState === 'active',
  }));
  // By default NetInfo polls a Google address on iOS. Our own requests prove reachability instead.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => status.setState({ isOnline: isConnected !== false }));
  AppState.addEventListener('change', (state) =>
    status.setState({ isForeground: state === 'active' }),
  );
  return status;
}
