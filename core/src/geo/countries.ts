export const SUPPORTED_COUNTRIES = ['ID', 'MY', 'PH', 'SG', 'TH', 'VN'] as const;
export type SupportedCountry = (typeof SUPPORTED_COUNTRIES)[number];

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
