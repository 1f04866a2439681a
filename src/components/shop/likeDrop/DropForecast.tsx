import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cents } from '../../../domain/money';
import { listDropPrices } from '../../../domain/priceReduction';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Listing } from '../../../services/marketplace/types';
import { Notice } from '../../Notice';

interface Props {
  listing: Listing;
  dropPercent: number;
  floorCents: Cents;
  nextDropTime: number | null;
}

export function DropForecast({ listing, dropPercent, floorCents, nextDropTime }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { formatDateTime, formatPrice } = useFormatters();
  const prices = listDropPrices(listing.priceCents, dropPercent, floorCents);
  const [nextPriceCents] = prices;
  if (nextPriceCents === undefined) return <Notice tone="warning" message={t('likeDrop.forecast.atFloor')} />;

  const sentences = [t('likeDrop.forecast.floor', { count: prices.length })];
  if (nextDropTime) sentences.push(t('likeDrop.forecast.notBefore', { time: formatDateTime(nextDropTime) }));
  return (
    <Notice
      icon="trending-down"
      title={t('likeDrop.forecast.next', { price: formatPrice(nextPriceCents, listing.currency) })}
      message={sentences.join('\n')}
    />
  );
}
