const THAI_DIGITS = '๐๑๒๓๔๕๖๗๘๙';

/** Returns the NFKC form of `text`, with Thai and full-width digits as ASCII ones. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/[๐-๙]/g, (digit) => String(THAI_DIGITS.indexOf(digit)));
}
