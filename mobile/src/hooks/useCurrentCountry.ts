import { findCountryByTimeZone, type SupportedCountry } from '@kelok/core';
import { useCalendars } from 'expo-localization';

/** Null outside the supported countries. */
export function useCurrentCountry(): SupportedCountry | null {
  return findCountryByTimeZone(useCalendars()[0].timeZone);
}
