import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemView } from '../../hooks/items/useItem';
import { useUnfilledFields } from '../../hooks/items/useUnfilledFields';
import type { Item } from '../../services/api/types';
import { AppText } from '../AppText';

/** Buyers filter by these, so a listing without one is seldom found. */
const FILTER_FIELDS = ['brand', 'size', 'category', 'colour'] as const;

function listEmptyFields(item: Item): (typeof FILTER_FIELDS)[number][] {
  return FILTER_FIELDS.filter((field) => !item[field] && !(field === 'size' && item.category === 'bag'));
}

/** Names the fields that are worth filling in: in the app before the push, and on the marketplace after it. */
export function EmptyFieldsHint({ view: { item, state } }: { view: ItemView }): ReactElement | null {
  const { t } = useTranslation(['items', 'attributes']);
  const unfilledFields = useUnfilledFields(item);
  const emptyFields = listEmptyFields(item).map((field) => t(`attributes:fields.${field}`));
  const fields = (state === 'ready' ? emptyFields : unfilledFields).join(', ');
  if (fields === '') return null;

  return (
    <AppText variant="caption" color="warning">
      {t(state === 'ready' ? 'emptyFields' : 'unfilledFields', { fields })}
    </AppText>
  );
}
