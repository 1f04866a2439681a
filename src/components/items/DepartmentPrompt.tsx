import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { useAttributeChoices } from '../../hooks/useAttributeChoices';
import type { Batch } from '../../services/api/types';
import { editItem, findUnsentEdits, useEditStore } from '../../store/items/editStore';
import { applyEdits } from '../../store/items/itemEdits';
import { isAwaitingPush } from '../../store/items/itemState';
import { AppText } from '../AppText';
import { ChipGroup } from '../ChipGroup';
import { Divider } from '../Divider';
import { Column } from '../Layout';

/** Sets the department of every item that has none. Without one, a draft gets no category or size. */
export function DepartmentPrompt({ batch }: { batch: Batch }): ReactElement | null {
  const { t } = useTranslation(['batches', 'attributes']);
  const choices = useAttributeChoices('department');
  const items = useEditStore(
    useShallow((state) =>
      batch.items.filter(
        (item) => isAwaitingPush(item) && !applyEdits(item, findUnsentEdits(item.id, state)?.edits).department,
      ),
    ),
  );
  if (items.length === 0) return null;

  return (
    <>
      <Divider />
      <Column>
        <AppText variant="smallStrong" color="warning">
          {t('grouping.departmentHint')}
        </AppText>
        <ChipGroup
          label={t('attributes:fields.department')}
          choices={choices}
          value={null}
          onChange={(department) => items.forEach(({ id }) => editItem(id, { department }))}
        />
      </Column>
    </>
  );
}
