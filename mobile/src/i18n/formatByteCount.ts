import type { Formatter } from './Formatter';

/** Decimal units, as the phone's own storage settings use. All six languages write MB and GB. */
export function createByteFigure(
  formatter: Formatter,
  byteCount: number,
): { value: string; unit: string } {
  if (byteCount >= 999_500_000)
    return { value: formatter.formatNumber(byteCount / 1e9, 1), unit: 'GB' };
  // Rounded up, so that a small file does not show as nothing.
  const megabytes = Math.ceil(byteCount / 1e5) / 10;
  return {
    value: formatter.formatNumber(megabytes, megabytes > 0 && megabytes < 100 ? 1 : 0),
    unit: 'MB',
  };
}

export function formatByteCount(formatter: Formatter, byteCount: number): string {
  const { value, unit } = createByteFigure(formatter, byteCount);
  return `${value}\u00A0${unit}`;
}
