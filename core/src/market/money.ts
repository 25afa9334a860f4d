import { z } from 'zod';

export const CURRENCIES = ['IDR', 'VND', 'THB', 'PHP', 'MYR', 'SGD'] as const;
export const currencySchema = z.enum(CURRENCIES);
export type Currency = z.infer<typeof currencySchema>;

interface CurrencyDefinition {
  /** ISO 4217's value. `Intl` differs: it gives IDR no decimals. */
  exponent: number;
  symbol: string;
  /** `#` stands for the amount. */
  pattern: string;
}

export const CURRENCY_DEFINITIONS: Record<Currency, CurrencyDefinition> = {
  IDR: { exponent: 2, symbol: 'Rp', pattern: 'Rp\u00A0#' },
  VND: { exponent: 0, symbol: '₫', pattern: '#\u00A0₫' },
  THB: { exponent: 2, symbol: '฿', pattern: '฿#' },
  PHP: { exponent: 2, symbol: '₱', pattern: '₱#' },
  MYR: { exponent: 2, symbol: 'RM', pattern: 'RM\u00A0#' },
  SGD: { exponent: 2, symbol: 'S$', pattern: 'S$#' },
};

/** 100 billion IDR. It is far below 2^53, so a `bigint` price is exact as a number. */
export const MAX_PRICE_MINOR = 10_000_000_000_000;
export const priceMinorSchema = z.int().min(1).max(MAX_PRICE_MINOR);

export interface MajorAmount {
  value: number;
  /** 0 for a whole amount. */
  fractionDigits: number;
}

export function convertToMajorAmount(priceMinor: number, currency: Currency): MajorAmount {
  const { exponent } = CURRENCY_DEFINITIONS[currency];
  const value = priceMinor / 10 ** exponent;
  return { value, fractionDigits: Number.isInteger(value) ? 0 : exponent };
}
