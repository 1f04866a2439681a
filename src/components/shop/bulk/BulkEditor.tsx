import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BulkRule } from '../../../domain/bulkPrice';
import { useBulkPreview } from '../../../hooks/shop/useBulkPreview';
import { useBulkRuleLabel } from '../../../hooks/shop/useBulkRuleLabel';
import { useListings } from '../../../hooks/shop/useListings';
import { useListingSelection } from '../../../hooks/shop/useListingSelection';
import { useConnectedShop } from '../../../hooks/useConnectedShop';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Shop } from '../../../services/marketplace/types';
import { BottomBar } from '../../BottomBar';
import { Button } from '../../Button';
import { Column, Row } from '../../Layout';
import { OfflineNotice } from '../../OfflineNotice';
import { QueryFallback } from '../../QueryFallback';
import { NoListingsState } from '../NoListingsState';
import { ApplyButton } from './ApplyButton';
import { BulkRuleSheet, DEFAULT_BULK_RULE } from './BulkRuleSheet';
import { ListingPicker, NO_CRITERIA } from './ListingPicker';
import { PreviewList } from './PreviewList';

/** The two steps before a run: the selection, then the preview. The rule can change in either. */
export function BulkEditor({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('shop');
  const isOnline = useIsOnline();
  const isConnected = useConnectedShop() !== null;
  const { query, activeListings } = useListings();
  const { selectedIds, selectedListings, setSelected } = useListingSelection(activeListings);
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const [rule, setRule] = useState<BulkRule>(DEFAULT_BULK_RULE);
  const [isRuleOpen, setIsRuleOpen] = useState(false);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { preview, pendingQuery } = useBulkPreview(shop.id, selectedListings, rule);
  const ruleLabel = useBulkRuleLabel(shop.currency)(rule);

  // Going back from the preview returns to the selection.
  usePreventRemove(isPreviewing && isConnected, () => setIsPreviewing(false));

  function deselectListings(listingIds: string[]): void {
    setSelected(listingIds, false);
    if (listingIds.length === selectedListings.length) setIsPreviewing(false);
  }

  function renderStep(): ReactElement {
    if (!query.data) return <QueryFallback query={query} />;
    if (!isPreviewing) {
      return (
        <ListingPicker
          listings={activeListings}
          criteria={criteria}
          onCriteriaChange={setCriteria}
          selectedIds={selectedIds}
          onSelect={setSelected}
        />
      );
    }
    if (!preview) return <QueryFallback query={pendingQuery} />;
    return <PreviewList preview={preview} currency={shop.currency} onDeselect={deselectListings} />;
  }

  if (query.data && activeListings.length === 0) return <NoListingsState />;
  return (
    <>
      <Column fill>{renderStep()}</Column>
      <BottomBar followsKeyboard={!isRuleOpen}>
        {query.data && <OfflineNotice />}
        <Row gap="sm">
          <Button
            variant="outline"
            icon="options-outline"
            label={ruleLabel}
            accessibilityLabel={t('bulk.rule.edit', { rule: ruleLabel })}
            onPress={() => setIsRuleOpen(true)}
          />
          {isPreviewing || !isOnline ? (
            <ApplyButton shop={shop} preview={preview} />
          ) : (
            <Button
              fill
              label={t('bulk.showPreview')}
              disabled={selectedListings.length === 0}
              onPress={() => setIsPreviewing(true)}
            />
          )}
        </Row>
      </BottomBar>
      <BulkRuleSheet
        currency={shop.currency}
        onConfirm={setRule}
        isOpen={isRuleOpen}
        onClose={() => setIsRuleOpen(false)}
      />
    </>
  );
}
