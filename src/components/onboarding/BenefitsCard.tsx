import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../Card';
import { MenuRow } from '../MenuRow';

const BENEFITS = [
  { name: 'grouping', icon: 'images-outline' },
  { name: 'labels', icon: 'pricetag-outline' },
  { name: 'drafts', icon: 'document-text-outline' },
] as const;

export function BenefitsCard(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <Card>
      {BENEFITS.map(({ name, icon }) => (
        <MenuRow
          key={name}
          icon={icon}
          label={t(`welcome.benefits.${name}.title`)}
          description={t(`welcome.benefits.${name}.description`)}
        />
      ))}
    </Card>
  );
}
