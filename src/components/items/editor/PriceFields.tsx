import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../hooks/useAccount';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Item, Schemas } from '../../../services/api/types';
import { editItem } from '../../../store/items/editStore';
import { hasGarmentFacts } from '../../../store/items/itemState';
import { useMarketplaceLinkStore } from '../../../store/marketplaceLinkStore';
import { AppText } from '../../AppText';
import { Column } from '../../Layout';
import { Notice } from '../../Notice';
import { CustomPriceField } from './CustomPriceField';
import { PriceChips } from './PriceChips';

const SAMPLE_COUNT_SIGNIFICANT_DIGITS = 2;

function PriceBasisText({ item, basis }: { item: Item; basis: Schemas['PriceBasis'] }): ReactElement {
  const { t } = useTranslation('editor');
  const { formatNumber } = useFormatters();
  const count = Number(basis.sampleCount.toPrecision(SAMPLE_COUNT_SIGNIFICANT_DIGITS));
  const values = {
    count,
    number: formatNumber(count),
    brand: basis.brand,
    garments: t(`price.garments.${item.category ?? 'other'}`),
  };

  return (
    <Column>
      {count > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t(basis.brand === null ? 'price.categoryBasis' : 'price.brandBasis', values)}
        </AppText>
      )}
      {basis.isRough && (
        <AppText variant="caption" color="warning">
          {t('price.rough')}
        </AppText>
      )}
    </Column>
  );
}

/** Offers to move the item to the currency of the shop, or of the account when no shop is linked. */
function CurrencyNotice({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation('editor');
  const account = useAccount().data;
  const currency = useMarketplaceLinkStore((link) => link.shop?.currency) ?? account?.currency;
  if (currency === undefined || currency === item.currency) return null;

  const priceChoice = item.priceChoice ?? account?.defaultPriceChoice ?? 'fair';
  return (
    <Notice
      tone="warning"
      message={t('price.otherCurrency', { itemCurrency: item.currency, currency })}
      actions={[
        { label: t('price.switchCurrency', { currency }), onPress: () => editItem(item.id, { currency, priceChoice }) },
      ]}
    />
  );
}

export function PriceFields({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <>
      <CurrencyNotice item={item} />
      {item.priceBasis ? (
        <Column gap="sm">
          <PriceChips item={item} />
          <PriceBasisText item={item} basis={item.priceBasis} />
        </Column>
      ) : (
        <Notice message={t(hasGarmentFacts(item) ? 'price.noData' : 'price.noFacts', { currency: item.currency })} />
      )}
      <CustomPriceField item={item} />
    </>
  );
}
