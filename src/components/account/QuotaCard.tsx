import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '../../hooks/account/usePlans';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuota } from '../../hooks/useQuota';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { StatusPill } from '../StatusPill';

/** The plan's remaining listings. A press opens Plans. */
export function QuotaCard(): ReactElement | null {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const quota = useQuota().data;
  const trialEndsAt = useEntitlement().data?.trialEndsAt;
  if (!quota) return null;

  const { plan, remaining, limit, resetsAt } = quota;
  const summary = t(plan === 'free' ? 'quota.free' : 'quota.paid', { remaining, limit });
  const caption = trialEndsAt
    ? t('trialEnds', { date: formatDate(trialEndsAt) })
    : resetsAt && t('quota.renewal', { limit, date: formatDate(resetsAt) });

  return (
    <Card onPress={() => navigation.navigate('Plans')}>
      <Row gap="sm">
        <Column fill>
          <AppText variant="bodyStrong" color={remaining === 0 ? 'danger' : 'text'}>
            {summary}
          </AppText>
          {!!caption && (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          )}
        </Column>
        <StatusPill label={t(`names.${plan}`)} />
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
      <ProgressBar label={summary} value={remaining} max={limit} />
    </Card>
  );
}
