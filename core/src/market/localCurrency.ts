import type { SupportedCountry } from '../geo/countries';
import type { LatLng } from '../geo/distance';
import { findNearestTown } from '../geo/townSearch';
import type { Currency } from './money';

const CURRENCY_BY_COUNTRY: Record<SupportedCountry, Currency> = {
  ID: 'IDR',
  MY: 'MYR',
  PH: 'PHP',
  SG: 'SGD',
  TH: 'THB',
  VN: 'VND',
};

/** A default only: near a border, the nearest listed town can be on its other side. */
export function getLocalCurrency(position: LatLng): Currency {
  return CURRENCY_BY_COUNTRY[findNearestTown(position).country];
}
