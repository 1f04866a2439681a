import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftPage } from '../../hooks/items/useDraft';
import { useBatch } from '../../hooks/useBatch';
import { useConnectedShop } from '../../hooks/useConnectedShop';
import { useServices } from '../../hooks/useServices';
import type { Batch } from '../../services/api/types';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { MenuRow } from '../MenuRow';
import { ProgressBar } from '../ProgressBar';
import { DepartmentPrompt } from './DepartmentPrompt';

function BatchProgress({ batch: { itemCounts, itemCount } }: { batch: Batch }): ReactElement {
  const { t } = useTranslation('items');
  const marketplace = useServices().config.marketplace.name;
  const shop = useConnectedShop();
  const openDraftPage = useDraftPage();
  const total = itemCount - itemCounts.draftLocal;

  if (itemCounts.generating > 0) {
    const done = total - itemCounts.generating;
    const description = t('batch.generatingProgress', { done, total });
    return (
      <>
        <MenuRow icon="sparkles-outline" label={t('batch.generating')} description={description} />
        <ProgressBar label={description} value={done} max={total} />
      </>
    );
  }
  if (itemCounts.pushed > 0) {
    const label = t('batch.pushed', { count: itemCounts.pushed, total });
    return (
      <>
        <MenuRow
          icon="checkmark-done"
          tone="success"
          label={label}
          description={t('batch.pushedHint', { marketplace })}
          onPress={shop ? () => openDraftPage(null) : undefined}
        />
        <ProgressBar label={label} value={itemCounts.pushed} max={total} tone="success" />
      </>
    );
  }
  const count = total - itemCounts.failed;
  if (count === 0) return <MenuRow icon="document-text-outline" label={t('batch.noListings')} />;
  return (
    <MenuRow icon="document-text-outline" label={t('batch.ready', { count })} description={t('batch.readyHint')} />
  );
}

function OverflowBatchRow({ batchId }: { batchId: string }): ReactElement | null {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const batch = useBatch(batchId).data;
  if (!batch) return null;

  return (
    <>
      <Divider />
      <MenuRow
        icon="albums-outline"
        label={t('batch.overflow', { count: batch.itemCount })}
        description={t('batch.overflowHint')}
        onPress={() => navigation.navigate(batch.status === 'grouped' ? 'Grouping' : 'BatchReview', { batchId })}
      />
    </>
  );
}

/** Where the batch stands, and the items that still wait to be generated. */
export function BatchSummaryCard({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  return (
    <Card>
      <BatchProgress batch={batch} />
      <DepartmentPrompt batch={batch} />
      {batch.itemCounts.draftLocal > 0 && (
        <>
          <Divider />
          <MenuRow
            icon="images-outline"
            label={t('batch.generateRest', { count: batch.itemCounts.draftLocal })}
            onPress={() => navigation.navigate('Grouping', { batchId: batch.id })}
          />
        </>
      )}
      {batch.overflowBatchIds.map((batchId) => (
        <OverflowBatchRow key={batchId} batchId={batchId} />
      ))}
    </Card>
  );
}
