import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { SosShortcut } from '../SafetyDevices';

const ACTION_ID = 'sos';

// `initial` keeps its value for the life of the process.
let isLaunchActionPending = QuickActions.initial?.id === ACTION_ID;

export const nativeSosShortcut: SosShortcut = {
  setLabels: (labels) =>
    QuickActions.setItems([
      { ...labels, id: ACTION_ID, icon: Platform.OS === 'ios' ? 'symbol:sos' : null },
    ]),

  addListener(listener) {
    const subscription = QuickActions.addListener(({ id }) => {
      if (id === ACTION_ID) listener();
    });
    if (isLaunchActionPending) {
      isLaunchActionPending = false;
      listener();
    }
    return () => subscription.remove();
  },
};
