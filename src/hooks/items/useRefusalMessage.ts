import { useTranslation } from 'react-i18next';

import { findUnsentEdits, useEditStore } from '../../store/items/editStore';
import type { ItemEdits } from '../../store/items/itemEdits';

/** Returns an error message while `field` holds a value that the server has refused. */
export function useRefusalMessage(itemId: string, field: keyof ItemEdits): string | undefined {
  const { t } = useTranslation('editor');
  const isRefused = useEditStore((state) => findUnsentEdits(itemId, state)?.refusedFields.includes(field));
  return isRefused ? t('refused.field') : undefined;
}
