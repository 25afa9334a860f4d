import {
  findNamedTown,
  findPlaceName,
  getLargestTown,
  snapPosition,
  type LatLng,
} from '@kelok/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { LocationProblem } from '@/device/LocationProvider';
import { useLanguage } from '@/store/settingsStore';

import { useAccount } from './useAccount';
import { useServices } from './useAppRuntime';
import { useCurrentCountry } from './useCurrentCountry';
import { useCurrentFix, useLocationAccess } from './useLocation';

const MAX_CACHED_FIX_AGE_MS = 60_000;

export const PLACE_SOURCES = ['device', 'pin', 'town'] as const;

export interface Place extends LatLng {
  source: (typeof PLACE_SOURCES)[number];
}

/**
 * Where a search is centred until the rider chooses: the phone's position to about 1 km, else the
 * town in the profile, else null. It never prompts.
 */
export function useDefaultPlace(): Place | null {
  const fix = useCurrentFix();
  const town = findNamedTown(useAccount().locationText);
  if (fix) return { source: 'device', ...snapPosition(fix) };
  return town ? { source: 'town', lat: town.lat, lng: town.lng } : null;
}

/** Where a map opens when nothing has been chosen yet. */
export function useMapOrigin(): LatLng {
  const country = useCurrentCountry();
  return useDefaultPlace() ?? getLargestTown(country);
}

/** Returns the name of the town at `place`, or else how the place was chosen. */
export function usePlaceLabel(place: Place | null): string {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!place) return t('places.choose');
  return (
    findPlaceName(place, language) ?? t(place.source === 'device' ? 'places.nearYou' : 'places.pin')
  );
}

export interface PositionRequest {
  /** Prompts for the permission if necessary. `onFound` is not called after unmounting. */
  requestPosition: (onFound: (position: LatLng) => void) => void;
  isPending: boolean;
  failure: LocationProblem | 'noFix' | null;
}

export function usePositionRequest(): PositionRequest {
  const { location, clock } = useServices();
  const { problem, requestAccess } = useLocationAccess();
  const { mutate, data, isPending, isError } = useMutation({
    async mutationFn() {
      const access = await requestAccess();
      if (access !== 'granted' && access !== 'approximate') return null;
      const cachedFix = await location.getLastKnownFix();
      const isRecent = cachedFix && clock.now() - cachedFix.t < MAX_CACHED_FIX_AGE_MS;
      return isRecent ? cachedFix : location.getCurrentFix();
    },
  });
  const accessProblem = data === null ? problem : null;
  return {
    requestPosition: (onFound) =>
      mutate(undefined, { onSuccess: (fix) => fix && onFound({ lat: fix.lat, lng: fix.lng }) }),
    isPending,
    failure: isError ? 'noFix' : accessProblem,
  };
}
