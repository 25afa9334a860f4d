import type { SupportedCountry } from '../geo/countries';
import { calculateDistanceM, type LatLng } from '../geo/distance';
import { TOWNS } from '../geo/towns';

const AMBULANCE_NUMBERS: Record<SupportedCountry, string> = {
  ID: '119',
  MY: '999',
  PH: '911',
  SG: '995',
  TH: '1669',
  VN: '115',
};
/** Every GSM phone treats it as an emergency number. */
const GSM_EMERGENCY_NUMBER = '112';

/** A phone shows the right time with any of their zones. No two of them share a border. */
const UTC_PLUS_7_COUNTRIES: readonly SupportedCountry[] = ['ID', 'TH', 'VN'];
const MAX_TOWN_DISTANCE_M = 120_000;

function correctCountry(country: SupportedCountry, position: LatLng | null): SupportedCountry {
  if (!position || !UTC_PLUS_7_COUNTRIES.includes(country)) return country;
  const nearbyTown = TOWNS.find(
    (town) =>
      UTC_PLUS_7_COUNTRIES.includes(town.country) &&
      calculateDistanceM(town, position) < MAX_TOWN_DISTANCE_M,
  );
  return nearbyTown?.country ?? country;
}

export function getAmbulanceNumber(
  timeZoneCountry: SupportedCountry | null,
  position: LatLng | null,
): string {
  return timeZoneCountry
    ? AMBULANCE_NUMBERS[correctCountry(timeZoneCountry, position)]
    : GSM_EMERGENCY_NUMBER;
}
