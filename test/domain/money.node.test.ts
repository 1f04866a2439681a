import fc from 'fast-check';

import { createFormatters } from '../../src/domain/formatters';
import {
  formatDecimalAmount,
  MAX_PRICE_CENTS,
  MIN_PRICE_CENTS,
  parseDecimalAmount,
  parsePriceInput,
} from '../../src/domain/money';

const prices = fc.integer({ min: MIN_PRICE_CENTS, max: MAX_PRICE_CENTS });

test.each([
  ['12,50', 1250],
  ['12.5', 1250],
  ['€ 12', 1200],
  ['12 €', 1200],
  ['12€50', 1250],
  ['12,-', 1200],
  ['12.', 1200],
  ['12 eur', 1200],
  ['1.250,00', 125_000],
  ['1,250.00', 125_000],
  ['1 250', 125_000],
])('parses %s as %i cents', (text, expectedCents) => {
  expect(parsePriceInput(text, 'EUR')).toEqual({ cents: expectedCents });
});

test.each([
  [' ', 'empty'],
  ['twelve', 'notANumber'],
  ['-5', 'notANumber'],
  ['1e3', 'notANumber'],
  ['12,5,0', 'notANumber'],
  ['1.250', 'ambiguous'],
  ['£12', 'otherCurrency'],
  ['0,99', 'tooLow'],
  ['30000.01', 'tooHigh'],
])('refuses %j as %s', (text, expectedError) => {
  expect(parsePriceInput(text, 'EUR')).toEqual({ error: expectedError });
});

test.each(['en-GB', 'fr-FR', 'de-DE'])('parses every price as %s displays it', (locale) => {
  const { formatPrice } = createFormatters(locale);
  fc.assert(
    fc.property(prices, (cents) => {
      expect(parsePriceInput(formatPrice(cents, 'EUR'), 'EUR')).toEqual({ cents });
    }),
    { seed: 1 },
  );
});

test('a decimal amount converts back to the same cents', () => {
  fc.assert(
    fc.property(prices, (cents) => {
      expect(parseDecimalAmount(formatDecimalAmount(cents))).toBe(cents);
    }),
    { seed: 1 },
  );
});
