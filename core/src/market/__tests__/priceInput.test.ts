import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CURRENCIES, MAX_PRICE_MINOR } from '../money';
import { createPriceInput, formatPriceInput, parsePriceInput } from '../priceInput';

function typeText(keys, currency, decimalSeparator) {
  return [...keys].reduce(
    (previousText, key) =>
      formatPriceInput({ previousText, text: previousText + key }, currency, decimalSeparator),
    '',
  );
}

const PRICES = [
  ['185.000.000', 'IDR', 18_500_000_000],
  ['Rp 185,000,000', 'IDR', 18_500_000_000],
  ['Rp. 185.000.000,-', 'IDR', 18_500_000_000],
  ['15jt', 'IDR', 1_500_000_000],
  ['1,250.50', 'MYR', 125_050],
  ['1.250,5', 'MYR', 125_050],
  ['RM1250', 'MYR', 125_000],
  ['19.99', 'SGD', 1999],
  ['2,500,000,000', 'VND', 2_500_000_000],
  ['2\u00A0500\u202F000 ₫', 'VND', 2_500_000],
  ['1,5 triệu', 'VND', 1_500_000],
  ['๓,๕๐๐ บาท', 'THB', 350_000],
  [' ₱85K ', 'PHP', 8_500_000],
];

test.each(PRICES)('parses "%s" in %s as %d', (text, currency, expected) => {
  expect(parsePriceInput(text, currency)).toBe(expected);
});

test.each(PRICES)('keeps the value of "%s" typed key by key', (text, currency, expected) => {
  const fieldTexts = ['.', ','].map((separator) => typeText(text, currency, separator));

  expect(fieldTexts.map((fieldText) => parsePriceInput(fieldText, currency))).toEqual([
    expected,
    expected,
  ]);
});

test.each([
  ['', 'MYR'],
  ['-5', 'MYR'],
  ['1e5', 'MYR'],
  ['1,25,000', 'MYR'],
  ['0.125', 'MYR'],
  ['100-200', 'MYR'],
  ['RM 100', 'SGD'],
  ['1.5', 'VND'],
  ['1tr5', 'VND'],
  ['99999999999999', 'VND'],
])('returns null for "%s" in %s', (text, currency) => {
  expect(parsePriceInput(text, currency)).toBeNull();
});

test('parses every text that createPriceInput returns', () => {
  const prices = fc.bigInt(1n, BigInt(MAX_PRICE_MINOR)).map(Number);
  fc.assert(
    fc.property(
      prices,
      fc.constantFrom(...CURRENCIES),
      fc.constantFrom('.', ','),
      (price, currency, separator) => {
        expect(parsePriceInput(createPriceInput(price, currency, separator), currency)).toBe(price);
      },
    ),
  );
});

test('returns null or a safe integer for any text', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0129., -ekRp₫๕') });
  fc.assert(fc.property(texts, (text) => Number.isSafeInteger(parsePriceInput(text, 'IDR') ?? 0)));
});

test('groups digits as they are typed', () => {
  expect(typeText('2500000', 'VND', ',')).toBe('2.500.000');
});

test('regroups after a deletion', () => {
  expect(formatPriceInput({ previousText: '1,250', text: '1,25' }, 'MYR', '.')).toBe('125');
});

test('converts a pasted price to the separators of the language', () => {
  expect(formatPriceInput({ previousText: '', text: 'RM 1,250.50' }, 'MYR', ',')).toBe('1.250,50');
});
