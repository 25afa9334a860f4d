import { normalizeDigits } from '../text/normalizeDigits';
import {
  convertToMajorAmount,
  CURRENCY_DEFINITIONS,
  MAX_PRICE_MINOR,
  type Currency,
} from './money';

export type DecimalSeparator = '.' | ',';

/** What riders write before or after an amount, in lower case. */
const CURRENCY_MARKS: Record<Currency, RegExp> = {
  IDR: /^(rp\.?|idr)|(rupiah|idr|rp)$/,
  VND: /^(₫|đ|vn[dđ])|(₫|đồng|dong|vn[dđ]|[dđ])$/,
  THB: /^(฿|thb)|(฿|thb|บาท|baht)$/,
  PHP: /^(₱|php|p)|(₱|php|pesos?|piso)$/,
  MYR: /^(rm|myr)|(rm|myr|ringgit)$/,
  SGD: /^(s?\$|sgd)|(\$|sgd)$/,
};

/** The power of ten of each abbreviation, as in `850k`, `15jt` and `1,5 triệu`. */
const SUFFIX_EXPONENTS = new Map([
  ['', 0],
  ...['k', 'rb', 'ribu', 'nghìn', 'ngàn'].map((suffix) => [suffix, 3] as const),
  ...['jt', 'juta', 'tr', 'triệu', 'trieu'].map((suffix) => [suffix, 6] as const),
  ...['miliar', 'tỷ', 'tỉ', 'ty'].map((suffix) => [suffix, 9] as const),
]);

/** Each captures the whole part and the decimals. Three digits after a separator are a group. */
const NUMBER_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{0,2}))?$/,
];

/** Returns minor units, or null when `text` is not one amount of `currency` up to the maximum. */
export function parsePriceInput(text: string, currency: Currency): number | null {
  const amountText = normalizeDigits(text)
    .toLowerCase()
    .trim()
    .replace(CURRENCY_MARKS[currency], '')
    .trim()
    .replace(/[.,]-$/, '');
  const suffix = amountText.replace(/^[\d., ]+/, '');
  const suffixExponent = SUFFIX_EXPONENTS.get(suffix);
  const numberText = amountText.slice(0, amountText.length - suffix.length).trim();
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match || suffixExponent === undefined) return null;

  const [, whole = '', decimals = ''] = match;
  const exponent = suffixExponent + CURRENCY_DEFINITIONS[currency].exponent;
  // Exponent notation scales in decimal; a multiplication gives 19.99 × 100 = 1998.9999999999998.
  const priceMinor = Number(`${whole.replace(/\D/g, '')}.${decimals}e${exponent}`);
  return Number.isInteger(priceMinor) && priceMinor <= MAX_PRICE_MINOR ? priceMinor : null;
}

function groupDigits(text: string, decimalSeparator: DecimalSeparator): string {
  const [lastPart = ''] = /[.,]\d{0,2}$/.exec(text) ?? [];
  // A keypad has one separator key, which follows the phone's region and not the app's language.
  const hasDecimals = lastPart.length === 1 || lastPart.startsWith(decimalSeparator);
  const whole = (hasDecimals ? text.slice(0, -lastPart.length) : text)
    .replace(/\D/g, '')
    .replace(/\B(?=(\d{3})+$)/g, decimalSeparator === '.' ? ',' : '.');
  return hasDecimals ? `${whole || 0}${decimalSeparator}${lastPart.slice(1)}` : whole;
}

/** Returns the text of a price field that holds `priceMinor`. */
export function createPriceInput(
  priceMinor: number,
  currency: Currency,
  decimalSeparator: DecimalSeparator,
): string {
  const { value, fractionDigits } = convertToMajorAmount(priceMinor, currency);
  const text = value.toFixed(fractionDigits).replace('.', decimalSeparator);
  return groupDigits(text, decimalSeparator);
}

function isSingleKeystroke(previousText: string, text: string): boolean {
  const [shorter, longer] =
    text.length < previousText.length ? [text, previousText] : [previousText, text];
  return [...longer].some(
    (_character, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter,
  );
}

/** Regroups a price field after an edit. Text that is not a price is returned unchanged. */
export function formatPriceInput(
  { previousText, text }: { previousText: string; text: string },
  currency: Currency,
  decimalSeparator: DecimalSeparator,
): string {
  if (/^[\d.,]*$/.test(text) && isSingleKeystroke(previousText, text)) {
    return groupDigits(text, decimalSeparator);
  }
  const priceMinor = parsePriceInput(text, currency);
  const isComplete = priceMinor !== null && !isSingleKeystroke(previousText, text);
  return isComplete ? createPriceInput(priceMinor, currency, decimalSeparator) : text;
}
