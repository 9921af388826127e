import { useLanguage } from './instance';
import { type Language, LANGUAGES, LOCALES } from './languages';

export interface Formatters {
  /** No-break spaces keep the date on one line. */
  formatDate: (date: string | Date) => string;
  formatDateTime: (date: string | Date) => string;
  /** Formats a fraction in [0, 1], rounded down so that 0.599 never reads as 60%. */
  formatPercent: (fraction: number) => string;
}

// 0.57 * 100 is 56.99999999999999 in floating point.
const ROUNDING_TOLERANCE = 1e-9;
const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const DATE_TIME_OPTIONS = { ...DATE_OPTIONS, hour: '2-digit', minute: '2-digit' } as const;

/** Uses only Intl.DateTimeFormat and Intl.NumberFormat, which Hermes implements. */
function createFormatters(locale: string): Formatters {
  return {
    formatDate: (date) =>
      new Date(date).toLocaleDateString(locale, DATE_OPTIONS).replaceAll(' ', '\u00A0'),
    formatDateTime: (date) => new Date(date).toLocaleString(locale, DATE_TIME_OPTIONS),
    formatPercent: (fraction) =>
      (Math.floor(fraction * 100 + ROUNDING_TOLERANCE) / 100).toLocaleString(locale, {
        style: 'percent',
      }),
  };
}

export const formatters = Object.fromEntries(
  LANGUAGES.map((language) => [language, createFormatters(LOCALES[language])]),
) as Record<Language, Formatters>;

export function useFormatters(): Formatters {
  return formatters[useLanguage()];
}
