import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listFloorPresets } from '../../../domain/priceReduction';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Listing } from '../../../services/marketplace/types';
import { ChipGroup } from '../../ChipGroup';
import { Column } from '../../Layout';
import { PriceField } from '../../PriceField';

interface Props {
  listing: Listing;
  text: string;
  onChange: (text: string) => void;
}

export function FloorPriceField({ listing: { priceCents, currency }, text, onChange }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { formatPrice, formatPriceInput } = useFormatters();
  const presets = listFloorPresets(priceCents).map((cents) => ({
    value: formatPriceInput(cents),
    label: formatPrice(cents, currency),
  }));

  return (
    <Column gap="xs">
      <PriceField
        label={t('likeDrop.rule.floor')}
        hint={t('likeDrop.rule.floorHint')}
        currency={currency}
        value={text}
        onChangeText={onChange}
      />
      <ChipGroup label={t('presets')} choices={presets} value={text} onChange={onChange} />
    </Column>
  );
}
