import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDecimalAmount, parsePriceInput } from '../../../domain/money';
import { getNextDropTime } from '../../../domain/priceReduction';
import { usePriceRuleSave } from '../../../hooks/shop/usePriceRules';
import type { RuleForm } from '../../../hooks/shop/useRuleEditor';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Listing } from '../../../services/marketplace/types';
import type { PriceRule } from '../../../store/shop/shopQueries';
import { Button } from '../../Button';
import { Notice } from '../../Notice';
import { OfflineNotice } from '../../OfflineNotice';
import { DropPercentField } from './DropPercentField';
import { FloorPriceField } from './FloorPriceField';

interface Props {
  shopId: string;
  listing: Listing;
  rule: PriceRule | undefined;
  now: number;
  form: RuleForm;
  onChange: (form: RuleForm) => void;
  onSaved: () => void;
}

export function RuleFormFields({ shopId, listing, rule, now, form, onChange, onSaved }: Props): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const ruleSave = usePriceRuleSave(shopId);
  const { listingId, dropPercent, floorText } = form;
  const floorCents = parsePriceInput(floorText, listing.currency).cents;

  function saveRule(): void {
    if (floorCents === undefined) return;
    const floorPrice = formatDecimalAmount(floorCents);
    ruleSave.mutate({ listingId, enabled: true, dropPercent, floorPrice }, { onSuccess: onSaved });
  }

  return (
    <>
      <DropPercentField percent={dropPercent} onChange={(percent) => onChange({ ...form, dropPercent: percent })} />
      <FloorPriceField
        listing={listing}
        dropPercent={dropPercent}
        nextDropTime={getNextDropTime(rule?.lastDropAt, now)}
        text={floorText}
        onChange={(text) => onChange({ ...form, floorText: text })}
      />
      <OfflineNotice />
      {ruleSave.isError && <Notice tone="danger" message={getErrorMessage(ruleSave.error)} />}
      <Button
        label={rule?.enabled ? t('common:save') : t('likeDrop.rule.switchOn')}
        busyLabel={t('likeDrop.rule.saving')}
        isBusy={ruleSave.isPending}
        disabled={!isOnline || floorCents === undefined}
        onPress={saveRule}
      />
    </>
  );
}
