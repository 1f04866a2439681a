import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlementChange } from '../../hooks/account/usePlans';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PlansReason } from '../../navigation/routes';
import type { Entitlement, Schemas } from '../../services/api/types';
import { showToast } from '../../store/toastStore';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { OfflineNotice } from '../OfflineNotice';
import { ScreenScrollView } from '../ScreenScrollView';
import { SegmentedControl } from '../SegmentedControl';
import { PlanCard } from './PlanCard';
import { PlanFeaturesCard } from './PlanFeaturesCard';

const PERIODS = ['month', 'year'] as const;
const DAY_MS = 24 * 60 * 60 * 1000;

interface Props {
  catalogue: Schemas['PlanCatalogue'];
  entitlement: Entitlement;
  reason: PlansReason | undefined;
  onUpgraded: () => void;
}

export function PlanChooser({ catalogue, entitlement, reason, onUpgraded }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const [plan, setPlan] = useState(entitlement.plan === 'free' ? 'pro' : entitlement.plan);
  const [period, setPeriod] = useState(entitlement.planPeriod ?? 'month');
  const [newTrialEndTime] = useState(() => Date.now() + catalogue.trialDayCount * DAY_MS);
  const purchase = useEntitlementChange((billing) => billing.purchasePlan(plan, period));
  const restore = useEntitlementChange((billing) => billing.restorePurchases());

  const { isTrialAvailable, trialEndsAt, expiresAt } = entitlement;
  const isSubscribed = plan === entitlement.plan && period === entitlement.planPeriod && !trialEndsAt;
  const canPurchase = isOnline && !isSubscribed && (isTrialAvailable || catalogue.isPurchaseAvailable);

  function handleEntitlement({ plan: newPlan }: Entitlement): void {
    if (newPlan === 'free') {
      showToast(t('nothingToRestore'), 'primary');
      return;
    }
    showToast(t('purchased', { plan: t(`names.${newPlan}`) }));
    onUpgraded();
  }

  return (
    <>
      <ScreenScrollView>
        <OfflineNotice />
        {reason && <Notice tone="warning" icon="information-circle-outline" message={t(`reasons.${reason}`)} />}
        {!!expiresAt && (
          <Notice
            icon="calendar-outline"
            message={t(trialEndsAt ? 'trialEnds' : 'planRunsUntil', { date: formatDate(expiresAt) })}
          />
        )}
        {!catalogue.isPurchaseAvailable && <Notice message={t('purchasesUnavailable')} />}
        <SegmentedControl
          label={t('period')}
          choices={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        <Column role="radiogroup" aria-label={t('title')} gap="md">
          {catalogue.plans.map((offer) => (
            <PlanCard
              key={offer.id}
              offer={offer}
              period={period}
              currency={catalogue.currency}
              trialDayCount={isTrialAvailable ? catalogue.trialDayCount : null}
              isCurrent={offer.id === entitlement.plan}
              isSelected={offer.id === plan}
              onSelect={() => setPlan(offer.id)}
            />
          ))}
        </Column>
        <PlanFeaturesCard />
        <Button
          variant="plain"
          size="small"
          label={t('restore')}
          disabled={!isOnline}
          isBusy={restore.isPending}
          onPress={() => restore.mutate(undefined, { onSuccess: handleEntitlement })}
        />
      </ScreenScrollView>
      <BottomBar>
        {isTrialAvailable && (
          <AppText variant="caption" color="secondaryText" align="center">
            {t('trialTerms', { date: formatDate(newTrialEndTime) })}
          </AppText>
        )}
        <Button
          label={
            isSubscribed
              ? t('currentPlan')
              : t(isTrialAvailable ? 'startTrial' : 'subscribe', { plan: t(`names.${plan}`) })
          }
          busyLabel={t('purchasing')}
          disabled={!canPurchase}
          isBusy={purchase.isPending}
          onPress={() => purchase.mutate(undefined, { onSuccess: handleEntitlement })}
        />
      </BottomBar>
    </>
  );
}
