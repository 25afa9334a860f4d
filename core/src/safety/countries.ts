export const SUPPORTED_COUNTRIES = ['ID', 'MY', 'PH', 'SG', 'TH', 'VN'] as const;
export type SupportedCountry = (typeof SUPPORTED_COUNTRIES)[number];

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

const COUNTRIES_BY_TIME_ZONE: Record<string, SupportedCountry> = {
  'Asia/Bangkok': 'TH',
  'Asia/Ho_Chi_Minh': 'VN',
  'Asia/Jakarta': 'ID',
  'Asia/Jayapura': 'ID',
  'Asia/Kuala_Lumpur': 'MY',
  'Asia/Kuching': 'MY',
  'Asia/Makassar': 'ID',
  'Asia/Manila': 'PH',
  'Asia/Pontianak': 'ID',
  'Asia/Saigon': 'VN',
  'Asia/Singapore': 'SG',
};

/** The time zone follows a rider across a border, which the phone's region setting does not. */
export function findCountryByTimeZone(timeZone: string | null): SupportedCountry | null {
  return COUNTRIES_BY_TIME_ZONE[timeZone ?? ''] ?? null;
}

export function getAmbulanceNumber(country: SupportedCountry | null): string {
  return country ? AMBULANCE_NUMBERS[country] : GSM_EMERGENCY_NUMBER;
}
