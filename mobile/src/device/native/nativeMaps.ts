import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapRenderers } from '../MapRenderer';
import { GoogleMap } from './GoogleMap';
import { MapLibreMap } from './MapLibreMap';

// Google's map crashes on mount when the build has no key.
const hasGoogleMapsKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;

export const nativeMaps: MapRenderers = {
  OnlineMap: hasGoogleMapsKey ? GoogleMap : null,
  OfflineMap: MapLibreMap,
};
