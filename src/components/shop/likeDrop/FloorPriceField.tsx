import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parsePriceInput } from '../../../domain/money';
import { listDropPrices, listFloorPresets } from '../../../domain/priceReduction';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Listing } from '../../../services/marketplace/types';
import { ChipGroup } from '../../ChipGroup';
import { Column } from '../../Layout';
import { PriceField } from '../../PriceField';

interface Props {
  listing: Listing;
  dropPercent: number;
  nextDropTime: number | null;
  text: string;
  onChange: (text: string) => void;
}

export function FloorPriceField({ listing, dropPercent, nextDropTime, text, onChange }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { formatDateTime, formatPrice, formatPriceInput } = useFormatters();
  const { priceCents, currency } = listing;
  const presets = listFloorPresets(priceCents).map((cents) => ({
    value: formatPriceInput(cents),
    label: formatPrice(cents, currency),
  }));

  /** Explains the floor until it is valid, and then forecasts the drops. */
  function getHint(): string {
    const floorCents = parsePriceInput(text, currency).cents;
    if (floorCents === undefined) return t('likeDrop.rule.floorHint');
    const prices = listDropPrices(priceCents, dropPercent, floorCents);
    const [nextPriceCents] = prices;
    if (nextPriceCents === undefined) return t('likeDrop.forecast.atFloor');

    const sentences = [
      t('likeDrop.forecast.next', { price: formatPrice(nextPriceCents, currency) }),
      t('likeDrop.forecast.floor', { count: prices.length }),
    ];
    if (nextDropTime) sentences.push(t('likeDrop.forecast.notBefore', { time: formatDateTime(nextDropTime) }));
    return sentences.join(' ');
  }

  return (
    <Column gap="xs">
      <PriceField
        label={t('likeDrop.rule.floor')}
        hint={getHint()}
        currency={currency}
        value={text}
        onChangeText={onChange}
      />
      <ChipGroup label={t('presets')} choices={presets} value={text} onChange={onChange} />
    </Column>
  );
}
