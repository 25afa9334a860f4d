import type { LocationFix } from '@kelok/core';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { logError } from '@/lib/logError';

import type { FixListener, LocationAccess, LocationProvider } from '../LocationProvider';
import { FixTimeCorrector } from './FixTimeCorrector';

const TASK_NAME = 'kelok-ride-location';

let fixListener: FixListener | null = null;

function keepPositive(value: number | null): number | null {
  return value !== null && value > 0 ? value : null;
}

/** An unknown value is negative on iOS and 0 on Android. */
function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  const altAccuracyM = keepPositive(coords.altitudeAccuracy);
  const isIos = Platform.OS === 'ios';
  // Many Android receivers report an altitude, but no accuracy for it.
  const hasAltitude = altAccuracyM !== null || (!isIos && coords.altitude !== 0);
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    altM: hasAltitude ? coords.altitude : null,
    speedMs: isIos && coords.speed === 0 ? 0 : keepPositive(coords.speed),
    accuracyM: keepPositive(coords.accuracy),
    altAccuracyM,
  };
}

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // With location switched off, starting updates succeeds and delivers nothing.
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!permission.granted) return 'denied';
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

/** Call it while the bundle loads: a task that fires before it is defined is unregistered. */
export function defineLocationTask(): void {
  const timeCorrector = new FixTimeCorrector();
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => {
      if (error) return logError('location task failed', error);
      const fixes = data.locations.map(convertLocation);
      await fixListener?.(timeCorrector.correctBatch(fixes, Date.now()));
    },
  );
}

export const nativeLocation: LocationProvider = {
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),

  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      // AutomotiveNavigation would snap an off-road ride to the nearest road.
      activityType: Location.ActivityType.OtherNavigation,
      timeInterval: 1000,
      // The native defaults are a 100 m filter on Android and automatic pauses on iOS.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  setFixListener(listener) {
    fixListener = listener;
  },

  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && convertLocation(location);
  },

  async getCurrentFix() {
    return convertLocation(
      await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    );
  },
};
