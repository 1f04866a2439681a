import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePriceRuleSave } from '../../../hooks/shop/usePriceRules';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Listing } from '../../../services/marketplace/types';
import type { PriceRule } from '../../../store/shop/shopQueries';
import { Row } from '../../Layout';
import { Toggle } from '../../Toggle';
import { Touchable } from '../../Touchable';
import { ListingFacts } from '../ListingFacts';
import { ListingRow } from '../ListingRow';
import { RowCard } from '../RowCard';
import { RuleSummary } from './RuleSummary';

interface Props {
  shopId: string;
  listing: Listing;
  rule: PriceRule | undefined;
  now: number;
  onEdit: () => void;
}

export function RuleCard({ shopId, listing, rule, now, onEdit }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const ruleSave = usePriceRuleSave(shopId);
  // The list recycles this component, so a pending save can belong to another listing.
  const isSaving = ruleSave.isPending && ruleSave.variables.listingId === listing.id;

  function setEnabled(enabled: boolean): void {
    if (rule) ruleSave.mutateAsync({ ...rule, enabled }).catch(showError);
    else onEdit();
  }

  return (
    <RowCard>
      <Row gap="sm">
        <Touchable accessibilityHint={t('likeDrop.rule.editHint')} onPress={onEdit} style={styles.listing}>
          <ListingRow title={listing.title} photoUrl={listing.photoUrl}>
            <ListingFacts listing={listing} />
          </ListingRow>
        </Touchable>
        <Toggle
          label={t('likeDrop.rule.switch', { title: listing.title })}
          value={isSaving ? ruleSave.variables.enabled : !!rule?.enabled}
          onChange={setEnabled}
          disabled={!isOnline}
        />
      </Row>
      {rule?.enabled && <RuleSummary listing={listing} rule={rule} now={now} />}
    </RowCard>
  );
}

const styles = StyleSheet.create({ listing: { flex: 1 } });
