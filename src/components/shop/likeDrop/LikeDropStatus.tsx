import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RulesByListingId } from '../../../hooks/shop/usePriceRules';
import { useServices } from '../../../hooks/useServices';
import { Column } from '../../Layout';
import { Notice } from '../../Notice';
import { OfflineNotice } from '../../OfflineNotice';
import { ChecksStoppedNotice } from '../ChecksStoppedNotice';
import { LikeCheckCard } from './LikeCheckCard';

/** Explains the tool until a rule is on, and shows its checks from then on. */
export function LikeDropStatus({ rules }: { rules: RulesByListingId }): ReactElement {
  const { t } = useTranslation('shop');
  const marketplace = useServices().config.marketplace.name;
  const enabledRules = [...rules.values()].filter(({ enabled }) => enabled);

  return (
    <Column gap="md">
      <OfflineNotice message={t('offline')} />
      <ChecksStoppedNotice />
      {enabledRules.length > 0 ? (
        <LikeCheckCard enabledRules={enabledRules} />
      ) : (
        <Notice icon="heart-outline" message={t('likeDrop.introduction', { marketplace })} />
      )}
    </Column>
  );
}
