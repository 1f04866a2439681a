import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PRICE_CENTS, MIN_PRICE_CENTS, parsePriceInput, type Cents } from '../domain/money';
import { useFormatters } from '../hooks/useFormatters';
import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: string;
  currency: string;
  minCents?: Cents;
}

/** A text field that explains why `parsePriceInput` refuses its text. An empty field shows no error of its own. */
export function PriceField({ currency, minCents = MIN_PRICE_CENTS, error, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPrice, formatPriceInput, getCurrencySymbol } = useFormatters();
  const inputError = parsePriceInput(fieldProps.value, currency, minCents).error;

  const errorMessage =
    inputError && inputError !== 'empty'
      ? t(`priceErrors.${inputError}`, {
          currency,
          example: formatPriceInput(1250),
          minimum: formatPrice(minCents, currency),
          maximum: formatPrice(MAX_PRICE_CENTS, currency),
        })
      : error;

  return (
    <TextField
      inputMode="decimal"
      maxLength={16}
      prefix={
        <AppText variant="bodyStrong" color="secondaryText">
          {getCurrencySymbol(currency)}
        </AppText>
      }
      error={errorMessage}
      {...fieldProps}
    />
  );
}
