import type { MotionSample } from '@kelok/core';

export interface MotionSensor {
  /**
   * Delivers about five batches a second, also with the screen locked. Returns the accelerometer's
   * range in g, which is 0 when the phone has none.
   */
  startSampling(listener: (samples: MotionSample[]) => void): number;
  stopSampling(): void;
}

/** Sound and vibration that repeat, also in silent mode and with the screen locked. */
export interface Alarm {
  startAlarm(): Promise<void>;
  stopAlarm(): Promise<void>;
}

/** Both reject on a device that cannot text or call. Neither proves that the rider went ahead. */
export interface Telephony {
  openSmsComposer(phoneE164: string, text: string): Promise<void>;
  openDialer(phoneNumber: string): Promise<void>;
}

export interface AddressBookEntry {
  name: string;
  /** As the rider saved them, in any format. */
  phoneNumbers: string[];
}

export interface AddressBook {
  /** Asks for the permission first. */
  pickEntry(): Promise<AddressBookEntry | 'cancelled' | 'denied'>;
}

/** The item in the menu that a long press on the app icon opens. */
export interface SosShortcut {
  setLabels(labels: { title: string; subtitle: string }): Promise<void>;
  /** The first listener also gets the use that launched the app. Returns a function that removes it. */
  addListener(listener: () => void): () => void;
}

export interface Battery {
  /** Returns null when the phone does not report its level. */
  getPercent(): Promise<number | null>;
}

export interface SafetyDevices {
  battery: Battery;
  motion: MotionSensor;
  alarm: Alarm;
  telephony: Telephony;
  addressBook: AddressBook;
  sosShortcut: SosShortcut;
}
