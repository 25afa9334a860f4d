import type { MotionSample } from '@kelok/core';
import { Accelerometer, Gyroscope } from 'expo-sensors';

import { getMotionModule } from '../../../modules/kelok-safety';
import type { MotionSensor } from '../SafetyDevices';

const VALUES_PER_SAMPLE = 7;
/** Core Motion delivers at most 100 Hz. */
const IOS_SAMPLING_INTERVAL_MS = 10;
const IOS_BATCH_SIZE = 20;
/** Core Motion does not report the range. Any value well above 4 g gives the same result. */
const IOS_RANGE_G = 8;

let subscriptions: { remove(): void }[] = [];

function removeSubscriptions(): void {
  for (const subscription of subscriptions.splice(0)) subscription.remove();
}

function decodeSamples(values: readonly number[]): MotionSample[] {
  return Array.from({ length: values.length / VALUES_PER_SAMPLE }, (_, sampleIndex) => {
    const readValue = (offset: number): number =>
      values[sampleIndex * VALUES_PER_SAMPLE + offset] ?? 0;
    return {
      timeMs: readValue(0),
      accelerationG: { x: readValue(1), y: readValue(2), z: readValue(3) },
      rotationRadS: { x: readValue(4), y: readValue(5), z: readValue(6) },
    };
  });
}

export const androidMotion: MotionSensor = {
  startSampling(listener) {
    const motionModule = getMotionModule();
    subscriptions = [
      motionModule.addListener('onSamples', ({ values }) => listener(decodeSamples(values))),
    ];
    return motionModule.startSampling();
  },

  stopSampling() {
    removeSubscriptions();
    getMotionModule().stopSampling();
  },
};

/** Background location keeps the app running, and with it these sensors. */
export const iosMotion: MotionSensor = {
  startSampling(listener) {
    const batch: MotionSample[] = [];
    let rotationRadS: MotionSample['rotationRadS'] = null;
    Accelerometer.setUpdateInterval(IOS_SAMPLING_INTERVAL_MS);
    Gyroscope.setUpdateInterval(IOS_SAMPLING_INTERVAL_MS);
    subscriptions = [
      Gyroscope.addListener(({ x, y, z }) => {
        rotationRadS = { x, y, z };
      }),
      Accelerometer.addListener(({ x, y, z, timestamp }) => {
        batch.push({ timeMs: timestamp * 1000, accelerationG: { x, y, z }, rotationRadS });
        if (batch.length >= IOS_BATCH_SIZE) listener(batch.splice(0));
      }),
    ];
    return IOS_RANGE_G;
  },

  stopSampling: removeSubscriptions,
};
