import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttributeChoices } from '../../../hooks/useAttributeChoices';
import type { Item } from '../../../services/api/types';
import { editItem } from '../../../store/items/editStore';
import { ChipGroup } from '../../ChipGroup';
import { Field } from '../../Field';
import { ColourSwatch } from './ColourSwatch';
import { FormCard } from './FormCard';
import { LabelField } from './LabelField';
import { LabelNotice } from './LabelNotice';
import { SelectField } from './SelectField';

export function DetailsCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation(['editor', 'attributes']);
  const categories = useAttributeChoices('category');
  const colours = useAttributeChoices('colour');
  const patterns = useAttributeChoices('pattern');
  const departments = useAttributeChoices('department');

  return (
    <FormCard icon="shirt-outline" title={t('details')}>
      <LabelNotice item={item} />
      <LabelField item={item} field="brand" />
      <LabelField item={item} field="size" />
      <LabelField item={item} field="material" />
      <SelectField
        label={t('attributes:fields.category')}
        choices={categories}
        value={item.category}
        onChange={(category) => editItem(item.id, { category })}
      />
      <SelectField
        label={t('attributes:fields.colour')}
        choices={colours.map((choice) => ({ ...choice, icon: <ColourSwatch colour={choice.value} /> }))}
        value={item.colour}
        onChange={(colour) => editItem(item.id, { colour })}
        onClear={() => editItem(item.id, { colour: null })}
      />
      <SelectField
        label={t('attributes:fields.pattern')}
        choices={patterns}
        value={item.pattern}
        onChange={(pattern) => editItem(item.id, { pattern })}
        onClear={() => editItem(item.id, { pattern: null })}
      />
      <Field label={t('attributes:fields.department')}>
        <ChipGroup
          label={t('attributes:fields.department')}
          choices={departments}
          value={item.department}
          onChange={(department) => editItem(item.id, { department })}
        />
      </Field>
    </FormCard>
  );
}
