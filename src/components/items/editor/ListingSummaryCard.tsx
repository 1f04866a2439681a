import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatHashtags } from '../../../domain/hashtags';
import type { Item } from '../../../services/api/types';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { Divider } from '../../Divider';
import { Column, Row } from '../../Layout';
import { ItemPrice } from '../ItemPrice';

/** The listing of a read-only item. */
export function ListingSummaryCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('attributes');
  const facts = [
    { label: t('fields.brand'), value: item.brand },
    { label: t('fields.size'), value: item.size },
    { label: t('fields.material'), value: item.material },
    { label: t('fields.category'), value: item.category && t(`category.${item.category}`) },
    { label: t('fields.colour'), value: item.colour && t(`colour.${item.colour}`) },
    { label: t('fields.pattern'), value: item.pattern && t(`pattern.${item.pattern}`) },
    { label: t('fields.department'), value: item.department && t(`department.${item.department}`) },
    { label: t('fields.condition'), value: t(`condition.${item.condition}`) },
  ].filter(({ value }) => value !== null);

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="header" role="heading" selectable>
          {item.title}
        </AppText>
        <ItemPrice item={item} variant="figure" />
      </Column>
      <AppText selectable>{item.description}</AppText>
      {item.hashtags.length > 0 && (
        <AppText variant="smallStrong" color="primary" selectable>
          {formatHashtags(item.hashtags)}
        </AppText>
      )}
      <Divider />
      {facts.map(({ label, value }) => (
        <Row key={label} gap="lg" accessible>
          <AppText variant="small" color="secondaryText">
            {label}
          </AppText>
          <Column fill>
            <AppText variant="smallStrong" align="right">
              {value}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
