import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectedShop } from '../../hooks/useConnectedShop';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { SectionTitle } from '../SectionTitle';

const FEATURES = ['listings', 'regeneration', 'tools'] as const;

export function PlanFeaturesCard(): ReactElement {
  const { t } = useTranslation('plans');
  const marketplace = useServices().config.marketplace.name;
  const shop = useConnectedShop();

  return (
    <Card>
      <SectionTitle icon="sparkles-outline" title={t('included.title')} />
      {FEATURES.map((feature) => (
        <Row key={feature} gap="sm">
          <Icon name="checkmark" size={18} color="success" />
          <Column fill>
            <AppText variant="small">{t(`included.${feature}`)}</AppText>
          </Column>
        </Row>
      ))}
      {!shop && <Notice message={t('toolsNeedSignIn', { marketplace })} />}
    </Card>
  );
}
