import { createStore, type StoreApi } from 'zustand';

import type { AddressBookEntry, SafetyDevices } from '@/device/SafetyDevices';

import { FakeMotionSensor } from './FakeMotionSensor';
import type { PhoneStateStore } from './phoneState';

const ADDRESS_BOOK_ENTRY: AddressBookEntry = {
  name: 'Dewi Lestari',
  phoneNumbers: ['+62 0812 3456 7890', '+62 857-1234-5678'],
};

/** What the app has asked of the phone. */
interface SafetyOutputs {
  isAlarmOn: boolean;
  composedSms: { to: string; text: string } | null;
  dialedNumber: string | null;
  shortcutTitle: string | null;
}

export interface FakeSafetyDevices extends SafetyDevices {
  motion: FakeMotionSensor;
  safetyOutputs: StoreApi<SafetyOutputs>;
}

export function createFakeSafetyDevices(state: PhoneStateStore): FakeSafetyDevices {
  const outputs = createStore<SafetyOutputs>(() => ({
    isAlarmOn: false,
    composedSms: null,
    dialedNumber: null,
    shortcutTitle: null,
  }));
  return {
    safetyOutputs: outputs,
    battery: { getPercent: async () => state.getState().batteryPercent },
    motion: new FakeMotionSensor(state),
    alarm: {
      startAlarm: async () => outputs.setState({ isAlarmOn: true }),
      stopAlarm: async () => outputs.setState({ isAlarmOn: false }),
    },
    telephony: {
      openSmsComposer: async (to, text) => outputs.setState({ composedSms: { to, text } }),
      openDialer: async (dialedNumber) => outputs.setState({ dialedNumber }),
    },
    addressBook: {
      pickEntry: async () => (state.getState().isAddressBookDenied ? 'denied' : ADDRESS_BOOK_ENTRY),
    },
    sosShortcut: {
      setLabels: async ({ title }) => outputs.setState({ shortcutTitle: title }),
      addListener(listener) {
        function deliverPendingUse(): void {
          if (!state.getState().isSosShortcutPending) return;
          state.setState({ isSosShortcutPending: false });
          listener();
        }
        deliverPendingUse();
        return state.subscribe(deliverPendingUse);
      },
    },
  };
}
