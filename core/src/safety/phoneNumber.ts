import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';

import { normalizeDigits } from '../text/normalizeDigits';

export { getCountryCallingCode } from 'libphonenumber-js/max';

/** Includes the invisible direction marks that address books put around a copied number. */
const SEPARATOR_PATTERN = /[\s().\-\u200B-\u2015\u202A-\u202E\u2066-\u2069\u2212]/g;

/** Returns the E.164 form of a typed or pasted number, or null unless it is one valid number. */
export function normalizePhoneNumber(text: string, defaultCountry?: CountryCode): string | null {
  const digits = normalizeDigits(text).replace(SEPARATOR_PATTERN, '').replace(/^tel:/i, '');
  if (!/^\+?\d+$/.test(digits)) return null;

  // People write 00 for + also in countries whose own international prefix is 001 or 008.
  const phoneNumber = [digits.replace(/^00/, '+'), digits]
    .map((candidate) => parsePhoneNumberFromString(candidate, defaultCountry))
    .find((candidate) => candidate?.isValid());
  return phoneNumber?.number ?? null;
}

export function isLandlineNumber(phoneE164: string): boolean {
  return parsePhoneNumberFromString(phoneE164)?.getType() === 'FIXED_LINE';
}

export function formatPhoneNumber(phoneE164: string): string {
  return parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164;
}

/** Malaysian carriers, and at least one Philippine carrier, drop a text that holds a link. */
export function canReceiveLinks(phoneE164: string): boolean {
  return !/^\+6[03]/.test(phoneE164);
}
