import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimalAmount, parseDecimalAmount, parsePriceInput } from '../../../domain/money';
import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Item } from '../../../services/api/types';
import { editItem } from '../../../store/items/editStore';
import { PriceField } from '../../PriceField';

export function CustomPriceField({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('editor');
  const { formatPriceInput } = useFormatters();
  const defaultChoice = useAccount().data?.defaultPriceChoice ?? 'fair';
  const [typedText, setTypedText] = useState('');
  const { currency, priceChoice, priceChosen } = item;

  function getText(): string {
    if (priceChoice !== null) return '';
    const savedCents = priceChosen === null ? undefined : parseDecimalAmount(priceChosen);
    if (parsePriceInput(typedText, currency).cents === savedCents) return typedText;
    return savedCents === undefined ? '' : formatPriceInput(savedCents);
  }

  function handleChange(text: string): void {
    setTypedText(text);
    const { cents, error } = parsePriceInput(text, currency);
    // Refused text leaves the item without a price, so that an earlier figure is never pushed in its place.
    const customPrice = cents === undefined ? null : formatDecimalAmount(cents);
    editItem(
      item.id,
      error === 'empty' ? { priceChoice: defaultChoice } : { priceChoice: null, priceChosen: customPrice, currency },
    );
  }

  return <PriceField label={t('price.custom')} currency={currency} value={getText()} onChangeText={handleChange} />;
}
