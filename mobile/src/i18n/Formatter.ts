import {
  convertToMajorAmount,
  CURRENCY_DEFINITIONS,
  type Currency,
  type DecimalSeparator,
  type Language,
} from '@kelok/core';

const LOCALES: Record<Language, string> = {
  en: 'en-GB',
  id: 'id-ID',
  th: 'th-TH',
  vi: 'vi-VN',
  fil: 'fil-PH',
  ms: 'ms-MY',
};

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  shortWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayName: { weekday: 'long' },
  month: { month: 'short' },
  monthWithYear: { month: 'long', year: 'numeric' },
  time: { hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

/** These locales write `5:30 AM`, where the others write `05:30`. */
const TWELVE_HOUR_LOCALES = [LOCALES.fil, LOCALES.ms];

const UNKNOWN_VALUE = '–';

/** Formats for one language. Intl objects are cached, because Hermes constructs them slowly. */
export class Formatter {
  readonly locale: string;
  private readonly numberFormats: Intl.NumberFormat[] = [];
  private readonly dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  constructor(language: Language) {
    this.locale = LOCALES[language];
  }

  formatNumber(value: number | null, fractionDigits = 0): string {
    if (value === null) return UNKNOWN_VALUE;
    this.numberFormats[fractionDigits] ??= new Intl.NumberFormat(this.locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return this.numberFormats[fractionDigits].format(value);
  }

  /** A decimal below 10, so that a first short ride does not read as zero. */
  formatTotal(total: number): string {
    return this.formatNumber(total, total > 0 && total < 10 ? 1 : 0);
  }

  getDecimalSeparator(): DecimalSeparator {
    return this.formatNumber(0, 1).includes(',') ? ',' : '.';
  }

  /** With the currency's symbol; a whole amount has no decimals. */
  formatPrice(priceMinor: number, currency: Currency): string {
    const { value, fractionDigits } = convertToMajorAmount(priceMinor, currency);
    return CURRENCY_DEFINITIONS[currency].pattern.replace(
      '#',
      this.formatNumber(value, fractionDigits),
    );
  }

  /** Without the unit; one decimal below 1,000 km. */
  formatKilometers(distanceM: number): string {
    return this.formatNumber(distanceM / 1000, distanceM < 999_950 ? 1 : 0);
  }

  /** `m:ss`, or `h:mm:ss` from one hour. */
  formatDuration(durationS: number): string {
    const totalS = Math.floor(durationS);
    const hours = Math.floor(totalS / 3600);
    const minutes = String(Math.floor(totalS / 60) % 60);
    const seconds = String(totalS % 60).padStart(2, '0');
    return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
  }

  formatDate(time: Date | string | number, style: DateStyle): string {
    this.dateFormats[style] ??= new Intl.DateTimeFormat(this.locale, {
      ...DATE_STYLES[style],
      ...(style === 'time' && TWELVE_HOUR_LOCALES.includes(this.locale) && { hour: 'numeric' }),
    });
    return this.dateFormats[style].format(new Date(time));
  }
}

const formatters: Partial<Record<Language, Formatter>> = {};

export function getFormatter(language: Language): Formatter {
  formatters[language] ??= new Formatter(language);
  return formatters[language];
}
