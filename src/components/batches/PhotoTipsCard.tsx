import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { MenuRow } from '../MenuRow';

const TIPS = [
  { name: 'order', icon: 'shirt-outline' },
  { name: 'labels', icon: 'pricetag-outline' },
  { name: 'light', icon: 'sunny-outline' },
] as const;

export function PhotoTipsCard(): ReactElement {
  const { t } = useTranslation('batches');
  return (
    <Card>
      <AppText variant="fieldLabel" color="secondaryText" role="heading">
        {t('tips.title')}
      </AppText>
      {TIPS.map(({ name, icon }) => (
        <MenuRow key={name} icon={icon} label={t(`tips.${name}.title`)} description={t(`tips.${name}.description`)} />
      ))}
    </Card>
  );
}
