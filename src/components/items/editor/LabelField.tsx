import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, Schemas } from '../../../services/api/types';
import { editItem } from '../../../store/items/editStore';
import { Column } from '../../Layout';
import { ItemTextField } from './ItemTextField';
import { LabelCrop } from './LabelCrop';
import { Suggestion } from './Suggestion';

/** A field that can be read from a label, beside the crop of that label. */
export function LabelField({ item, field }: { item: Item; field: Schemas['LabelField'] }): ReactElement {
  const { t } = useTranslation(['editor', 'attributes']);
  const reading = item.labelReadings.find((candidate) => candidate.field === field);

  return (
    <Column gap="xs">
      <ItemTextField
        item={item}
        field={field}
        label={t(`attributes:fields.${field}`)}
        placeholder={t('notSet')}
        autoCorrect={false}
        autoCapitalize={field === 'size' ? 'characters' : 'sentences'}
        aside={reading && <LabelCrop item={item} reading={reading} />}
      />
      {reading && !item[field] && (
        <Suggestion
          reason={t(reading.isCertain ? 'labels.certain' : 'labels.uncertain')}
          value={reading.value}
          onAccept={() => editItem(item.id, { [field]: reading.value })}
        />
      )}
    </Column>
  );
}
