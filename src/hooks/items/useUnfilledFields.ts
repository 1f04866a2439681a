import { useTranslation } from 'react-i18next';

import type { Item } from '../../services/api/types';
import { findPushRecord, usePushRecordStore } from '../../store/items/pushRecordStore';

/** Returns the names of the fields that this phone's push left empty in the item's draft. */
export function useUnfilledFields(item: Item): string[] {
  const { t } = useTranslation('attributes');
  const record = usePushRecordStore((state) => findPushRecord(item.id, state));
  if (item.status !== 'pushed' || record?.draftId !== item.marketplaceDraftId) return [];
  return record.unfilledFields.map((field) => t(`fields.${field}`));
}
