import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttributeChoices } from '../../../hooks/useAttributeChoices';
import type { Item } from '../../../services/api/types';
import { editItem } from '../../../store/items/editStore';
import { ChipGroup } from '../../ChipGroup';
import { Column } from '../../Layout';
import { FormCard } from './FormCard';
import { ItemTextField } from './ItemTextField';
import { Suggestion } from './Suggestion';

export function ConditionCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation(['editor', 'attributes']);
  const conditions = useAttributeChoices('condition');
  const title = t('attributes:fields.condition');

  return (
    <FormCard icon="ribbon-outline" title={title}>
      <Column>
        <ChipGroup
          label={title}
          choices={conditions}
          value={item.condition}
          onChange={(condition) => editItem(item.id, { condition })}
        />
        {item.hasHangTag && item.condition !== 'newTags' && (
          <Suggestion
            reason={t('labels.hangTag')}
            value={t('attributes:condition.newTags')}
            onAccept={() => editItem(item.id, { condition: 'newTags' })}
          />
        )}
      </Column>
      <ItemTextField
        item={item}
        field="sellerNote"
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        hint={t(item.isTextEdited ? 'note.editedHint' : 'note.hint')}
      />
    </FormCard>
  );
}
