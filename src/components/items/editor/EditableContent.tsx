import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemView } from '../../../hooks/items/useItem';
import { discardRefusedEdits } from '../../../store/items/editStore';
import { isAwaitingPush } from '../../../store/items/itemState';
import { Notice } from '../../Notice';
import { ScreenScrollView } from '../../ScreenScrollView';
import { PhotosCard } from '../photos/PhotosCard';
import { ConditionCard } from './ConditionCard';
import { DeletionCard } from './DeletionCard';
import { DetailsCard } from './DetailsCard';
import { FormCard } from './FormCard';
import { ListingCard } from './ListingCard';
import { PriceFields } from './PriceFields';

export function EditableContent({ view: { item, unsentEdits } }: { view: ItemView }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <ScreenScrollView>
      {!!unsentEdits?.refusedFields.length && (
        <Notice
          tone="danger"
          message={t('refused.message')}
          actions={[{ label: t('refused.discard'), onPress: () => discardRefusedEdits(unsentEdits) }]}
        />
      )}
      <PhotosCard item={item} />
      {isAwaitingPush(item) && (
        <>
          <ListingCard item={item} />
          <DetailsCard item={item} />
          <ConditionCard item={item} />
          <FormCard icon="pricetag-outline" title={t('price.heading')}>
            <PriceFields item={item} />
          </FormCard>
        </>
      )}
      <DeletionCard item={item} />
    </ScreenScrollView>
  );
}
