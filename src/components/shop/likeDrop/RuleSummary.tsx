import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseDecimalAmount } from '../../../domain/money';
import { getNextDropTime, listDropPrices } from '../../../domain/priceReduction';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Listing } from '../../../services/marketplace/types';
import type { PriceRule } from '../../../store/shop/shopQueries';
import { StatusPill } from '../../StatusPill';
import { PillRow } from '../PillRow';

interface Props {
  listing: Listing;
  rule: PriceRule;
  now: number;
}

export function RuleSummary({ listing: { priceCents, currency }, rule, now }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { formatDateTime, formatPrice } = useFormatters();
  const floorCents = parseDecimalAmount(rule.floorPrice);
  const [nextPriceCents] = listDropPrices(priceCents, rule.dropPercent, floorCents);
  const nextDropTime = getNextDropTime(rule.lastDropAt, now);

  return (
    <PillRow>
      {nextPriceCents === undefined ? (
        <StatusPill tone="warning" label={t('likeDrop.summary.atFloor')} />
      ) : (
        <StatusPill
          tone="success"
          icon="trending-down"
          label={t('likeDrop.summary.next', { price: formatPrice(nextPriceCents, currency) })}
        />
      )}
      <StatusPill label={t('percentOff', { percent: rule.dropPercent })} />
      <StatusPill label={t('likeDrop.summary.floor', { price: formatPrice(floorCents, currency) })} />
      {nextPriceCents !== undefined && nextDropTime !== null && (
        <StatusPill
          icon="time-outline"
          label={t('likeDrop.summary.notBefore', { time: formatDateTime(nextDropTime) })}
        />
      )}
    </PillRow>
  );
}
