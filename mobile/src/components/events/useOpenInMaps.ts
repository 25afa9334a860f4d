import { createMapLink, type LatLng } from '@kelok/core';
import { Linking } from 'react-native';

import { useErrorToast } from '@/hooks/useErrorText';

/** Returns a function that hands a position to the phone's maps app, for directions. */
export function useOpenInMaps(): (position: LatLng) => void {
  const showError = useErrorToast();
  return (position) => void Linking.openURL(createMapLink(position)).catch(showError);
}
