import { useTranslation } from 'react-i18next';

import type { Schemas } from '../services/api/types';

interface AttributeValues {
  category: Schemas['Category'];
  colour: Schemas['Colour'];
  condition: Schemas['Condition'];
  department: Schemas['Department'];
  pattern: Schemas['Pattern'];
}

/** Returns every value of an item attribute with its translated label, in display order. */
export function useAttributeChoices<Attribute extends keyof AttributeValues>(
  attribute: Attribute,
): { value: AttributeValues[Attribute]; label: string }[] {
  const { t } = useTranslation('attributes');
  const key: keyof AttributeValues = attribute;
  const labels: Record<string, string> = t(key, { returnObjects: true });
  return Object.entries(labels).map(([value, label]) => ({ value: value as AttributeValues[Attribute], label }));
}
