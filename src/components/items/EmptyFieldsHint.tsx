import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemView } from '../../hooks/items/useItem';
import { useUnfilledFields } from '../../hooks/items/useUnfilledFields';
import { AppText } from '../AppText';

/** Buyers filter by these, so a listing without one is seldom found. */
const FILTER_FIELDS = ['brand', 'size', 'category', 'colour'] as const;

/** Names the fields that are worth filling in: in the app before the push, and on the marketplace after it. */
export function EmptyFieldsHint({ view: { item, state } }: { view: ItemView }): ReactElement | null {
  const { t } = useTranslation(['items', 'attributes']);
  const unfilledFields = useUnfilledFields(item);
  const emptyFields = FILTER_FIELDS.filter((field) => !item[field]).map((field) => t(`attributes:fields.${field}`));
  const fields = (state === 'ready' ? emptyFields : unfilledFields).join(', ');
  if (fields === '') return null;

  return (
    <AppText variant="caption" color="warning">
      {t(state === 'ready' ? 'emptyFields' : 'unfilledFields', { fields })}
    </AppText>
  );
}
