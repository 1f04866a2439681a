import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../services/api/types';
import { hasGarmentFacts, isItemGenerated } from '../../store/items/itemState';
import { AppText } from '../AppText';
import { Column } from '../Layout';

interface Props {
  item: Item;
  titleVariant: 'bodyStrong' | 'smallStrong';
}

/** The title and the main facts of an item in a list. */
export function ItemHeadline({ item, titleVariant }: Props): ReactElement {
  const { t } = useTranslation(['items', 'attributes', 'batches']);
  const hasListing = isItemGenerated(item) && hasGarmentFacts(item);
  const facts = hasListing
    ? [item.size && t('size', { size: item.size }), t(`attributes:condition.${item.condition}`)]
        .filter(Boolean)
        .join(' · ')
    : t('batches:photoCount', { count: item.photos.length });

  return (
    <Column gap="xs">
      <AppText variant={titleVariant} numberOfLines={2}>
        {item.title.trim() || t('untitled')}
      </AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {facts}
      </AppText>
    </Column>
  );
}
