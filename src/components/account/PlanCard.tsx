import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseDecimalAmount } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schemas } from '../../services/api/types';
import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { StatusPill } from '../StatusPill';

interface Props {
  offer: Schemas['PlanOffer'];
  period: Schemas['BillingPeriod'];
  currency: string;
  /** Null when the account has had its trial. */
  trialDayCount: number | null;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  offer,
  period,
  currency,
  trialDayCount,
  isCurrent,
  isSelected,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  const monthlyCents = parseDecimalAmount(offer.monthlyPrice);
  const yearlyCents = parseDecimalAmount(offer.yearlyPrice);
  const badges = [
    isCurrent && t('currentPlan'),
    trialDayCount !== null && t('trialBadge', { count: trialDayCount }),
    period === 'year' && t('saving', { amount: formatPrice(12 * monthlyCents - yearlyCents, currency) }),
  ].filter((badge) => badge !== false);

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
      <Column fill gap="sm">
        <Row gap="sm">
          <Column fill>
            <AppText variant="header">{t(`names.${offer.id}`)}</AppText>
            <AppText variant="small" color="secondaryText">
              {t('monthlyCount', { count: offer.monthlyGenerationCount })}
            </AppText>
          </Column>
          <Column>
            <AppText variant="header" align="right">
              {formatPrice(period === 'month' ? monthlyCents : yearlyCents, currency)}
            </AppText>
            <AppText variant="small" color="secondaryText" align="right">
              {t(`perPeriod.${period}`)}
            </AppText>
          </Column>
        </Row>
        {badges.length > 0 && (
          <Row gap="xs" style={styles.badges}>
            {badges.map((badge) => (
              <StatusPill key={badge} tone="success" label={badge} />
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: { flexDirection: 'row', borderWidth: 2, borderColor: colors.card },
  selected: { borderColor: colors.primary },
  badges: { flexWrap: 'wrap' },
}));
