import type { Cents } from './money';

/** An ISO 8601 string or epoch milliseconds. */
type Timestamp = string | number;

export interface Formatters {
  formatNumber: (value: number) => string;
  formatPrice: (cents: Cents, currency: string) => string;
  /** Returns the text that a price field starts with, such as "12,50". */
  formatPriceInput: (cents: Cents) => string;
  getCurrencySymbol: (currency: string) => string;
  formatDate: (timestamp: Timestamp) => string;
  formatDateTime: (timestamp: Timestamp) => string;
  /** Returns the time for today, and the day and month otherwise. */
  formatRecentTime: (timestamp: Timestamp) => string;
}

const DAY_OPTIONS = { day: 'numeric', month: 'short' } as const;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

export function createFormatters(locale: string): Formatters {
  return {
    formatNumber: (value) => value.toLocaleString(locale),
    formatPrice: (cents, currency) => (cents / 100).toLocaleString(locale, { style: 'currency', currency }),
    formatPriceInput: (cents) => (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2, useGrouping: false }),
    // Hermes on iOS has no NumberFormat.formatToParts.
    getCurrencySymbol: (currency) =>
      (0).toLocaleString(locale, { style: 'currency', currency }).replace(/[\d.,\s]/g, ''),
    formatDate: (timestamp) => new Date(timestamp).toLocaleDateString(locale, { ...DAY_OPTIONS, year: 'numeric' }),
    formatDateTime: (timestamp) => new Date(timestamp).toLocaleString(locale, { ...DAY_OPTIONS, ...TIME_OPTIONS }),
    formatRecentTime: (timestamp) => {
      const date = new Date(timestamp);
      const isToday = date.toDateString() === new Date().toDateString();
      return isToday ? date.toLocaleTimeString(locale, TIME_OPTIONS) : date.toLocaleDateString(locale, DAY_OPTIONS);
    },
  };
}
