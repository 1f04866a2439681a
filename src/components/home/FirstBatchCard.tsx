import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { Card } from '../Card';
import { MenuRow } from '../MenuRow';

const STEPS = [
  { name: 'pick', icon: 'camera-outline' },
  { name: 'check', icon: 'sparkles-outline' },
  { name: 'save', icon: 'storefront-outline' },
] as const;

/** Explains the core job to a seller who has no batch yet. */
export function FirstBatchCard(): ReactElement {
  const { t } = useTranslation('home');
  const marketplace = useServices().config.marketplace.name;
  return (
    <Card>
      {STEPS.map(({ name, icon }) => (
        <MenuRow
          key={name}
          icon={icon}
          label={t(`firstBatch.${name}.title`)}
          description={t(`firstBatch.${name}.description`, { marketplace })}
        />
      ))}
    </Card>
  );
}
