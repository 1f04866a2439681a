/** An amount in hundredths of a currency unit. */
export type Cents = number;

export const MIN_PRICE_CENTS: Cents = 100;
export const MAX_PRICE_CENTS: Cents = 3_000_000;
export const PRICE_CHOICES = ['quick', 'fair', 'max'] as const;

/** Converts a decimal string of any scale ("42.5", "399.00") from an API response. */
export function parseDecimalAmount(amount: string): Cents {
  return Math.round(Number(amount) * 100);
}

/** Converts to the decimal string that API requests take. */
export function formatDecimalAmount(cents: Cents): string {
  return (cents / 100).toFixed(2);
}

export type PriceInputError = 'empty' | 'notANumber' | 'ambiguous' | 'otherCurrency' | 'tooLow' | 'tooHigh';
export type PriceInputResult = { cents: Cents; error?: undefined } | { cents?: undefined; error: PriceInputError };

const CURRENCIES_BY_SYMBOL: Record<string, string[] | undefined> = {
  '€': ['EUR'],
  EURO: ['EUR'],
  EUROS: ['EUR'],
  '£': ['GBP'],
  $: ['USD', 'CAD', 'AUD', 'MXN'],
  ZŁ: ['PLN'],
  KČ: ['CZK'],
  KR: ['SEK', 'DKK', 'NOK'],
};
const PRICE_PATTERN = /^([^\d.,-]*)([\d.,]*\d)(?:[.,]-?)?([^\d.,-]*)$/;
const AMBIGUOUS_NUMBER_PATTERN = /^\d+[.,]\d{3}$/;
const NUMBER_PATTERN = /^(\d*|\d{1,3}(?:[.,]\d{3})+)(?:[.,](\d{1,2}))?$/;

function findSymbolError(symbol: string, currency: string): PriceInputError | undefined {
  const currencies = CURRENCIES_BY_SYMBOL[symbol];
  if (symbol === '' || symbol === currency || currencies?.includes(currency)) return undefined;
  return currencies ? 'otherCurrency' : 'notANumber';
}

/** Parses a price as people type it: "12,50", "12.5", "€ 12", "1.250,00". "1.250" has two readings and is refused. */
export function parsePriceInput(text: string, currency: string, minCents: Cents = MIN_PRICE_CENTS): PriceInputResult {
  const compactText = text.replace(/\s/g, '').toUpperCase();
  if (compactText === '') return { error: 'empty' };

  // French sellers write the symbol as the decimal separator: "12€50".
  const priceMatch = PRICE_PATTERN.exec(compactText.replace(/^(\d+)€(\d\d)$/, '$1,$2€'));
  if (!priceMatch) return { error: 'notANumber' };
  const [, prefix = '', number = '', suffix = ''] = priceMatch;

  const symbolError = findSymbolError(prefix + suffix, currency);
  if (symbolError) return { error: symbolError };
  if (AMBIGUOUS_NUMBER_PATTERN.test(number)) return { error: 'ambiguous' };

  const numberMatch = NUMBER_PATTERN.exec(number);
  if (!numberMatch) return { error: 'notANumber' };
  const [, units = '', fraction = ''] = numberMatch;
  const cents = Number(units.replace(/[.,]/g, '') + fraction.padEnd(2, '0'));

  if (cents < minCents) return { error: 'tooLow' };
  if (cents > MAX_PRICE_CENTS) return { error: 'tooHigh' };
  return { cents };
}
