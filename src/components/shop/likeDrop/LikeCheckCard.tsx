import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUsage } from '../../../hooks/shop/useUsage';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { useBlockStore } from '../../../store/shop/blockStore';
import { checkLikeDrops, useLikeCheckStore } from '../../../store/shop/likeDrops';
import type { PriceRule } from '../../../store/shop/shopQueries';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { Column, Row } from '../../Layout';
import { Notice } from '../../Notice';
import { UsageMeter } from './UsageMeter';

export function LikeCheckCard({ enabledRules }: { enabledRules: PriceRule[] }): ReactElement {
  const { t } = useTranslation('shop');
  const { formatDateTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const services = useServices();
  const isOnline = useIsOnline();
  const usage = useUsage().data?.likeDrop;
  const { isChecking, error } = useLikeCheckStore();
  const { isBlocked } = useBlockStore();
  const checkTimes = enabledRules.flatMap(({ lastCheckedAt }) => (lastCheckedAt ? Date.parse(lastCheckedAt) : []));

  return (
    <Card>
      <Row gap="md">
        <Column fill>
          <AppText variant="caption" color="secondaryText">
            {t('likeDrop.check.last')}
          </AppText>
          <AppText variant="header">
            {checkTimes.length > 0 ? formatDateTime(Math.max(...checkTimes)) : t('likeDrop.check.never')}
          </AppText>
        </Column>
        <Button
          variant="tinted"
          size="small"
          icon="refresh"
          label={t('likeDrop.check.action')}
          busyLabel={t('likeDrop.check.busy')}
          isBusy={isChecking}
          disabled={!isOnline || isBlocked}
          onPress={() => void checkLikeDrops(services)}
        />
      </Row>
      {!!error && isOnline && !isBlocked && (
        <Notice tone="danger" title={t('likeDrop.check.failed')} message={getErrorMessage(error)} />
      )}
      <AppText variant="caption" color="secondaryText">
        {t('likeDrop.check.schedule')}
      </AppText>
      {usage && <UsageMeter label={t('usage.likeDrop', usage)} {...usage} />}
    </Card>
  );
}
