import { normalizeDigits } from '../text/normalizeDigits';

const BUDDHIST_ERA_OFFSET_YEARS = 543;
const FIRST_BUDDHIST_ERA_YEAR = 2400;

/** Digits in groups of three or in none, then the tenths that an odometer shows, then a unit. */
const WHOLE_NUMBER_PATTERN = /^(\d{1,3}(?:[., ]\d{3})+|\d+)(?:[.,]\d{0,2})? ?(?:km|กม\.?)?$/i;

/** Reads `12345`, `12.345`, `12,345.6` and `12 345 km` alike. Returns NaN for other text. */
export function parseWholeNumberInput(text: string): number {
  return Number(WHOLE_NUMBER_PATTERN.exec(normalizeDigits(text).trim())?.[1]?.replace(/\D/g, ''));
}

/** Also reads a Buddhist Era year, which Thai registration papers use. */
export function parseYearInput(text: string): number {
  const year = parseWholeNumberInput(text);
  return year >= FIRST_BUDDHIST_ERA_YEAR ? year - BUDDHIST_ERA_OFFSET_YEARS : year;
}
