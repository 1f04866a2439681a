import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PRICE_FLAGS, type BulkPreview } from '../../../domain/bulkPrice';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../../AppText';
import { Card } from '../../Card';
import { Column } from '../../Layout';
import { Notice } from '../../Notice';
import { StatusPill } from '../../StatusPill';
import { PillRow } from '../PillRow';
import { PriceTransition } from '../PriceTransition';

interface Props {
  preview: BulkPreview;
  currency: string;
  onDeselect: (listingIds: string[]) => void;
}

export function PreviewSummary({ preview, currency, onDeselect }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { formatPrice } = useFormatters();
  const { todayRows, deferredRows, unchangedRows, oldTotalCents, newTotalCents } = preview;
  const difference = formatPrice(Math.abs(newTotalCents - oldTotalCents), currency);
  const flaggedRows = [...todayRows, ...deferredRows].filter(({ flags }) => flags.length > 0);
  const flagLines = PRICE_FLAGS.flatMap((flag) => {
    const count = flaggedRows.filter(({ flags }) => flags.includes(flag)).length;
    return count > 0 ? t(`bulk.flagCounts.${flag}`, { count }) : [];
  });

  return (
    <Column gap="sm">
      <Card>
        <Column gap="xs">
          <AppText variant="fieldLabel" color="secondaryText" role="heading">
            {t('bulk.preview.total', { count: todayRows.length + deferredRows.length + unchangedRows.length })}
          </AppText>
          <PriceTransition size="large" oldCents={oldTotalCents} newCents={newTotalCents} currency={currency} />
          <PillRow>
            {newTotalCents < oldTotalCents && (
              <StatusPill icon="trending-down" label={t('bulk.preview.lower', { difference })} />
            )}
            {newTotalCents > oldTotalCents && (
              <StatusPill icon="trending-up" tone="warning" label={t('bulk.preview.higher', { difference })} />
            )}
          </PillRow>
        </Column>
      </Card>
      {flaggedRows.length > 0 && (
        <Notice
          tone="warning"
          title={t('bulk.preview.flagged', { count: flaggedRows.length })}
          message={flagLines.join('\n')}
          actions={[
            {
              label: t('bulk.preview.leaveOut', { count: flaggedRows.length }),
              onPress: () => onDeselect(flaggedRows.map(({ listingId }) => listingId)),
            },
          ]}
        />
      )}
      {deferredRows.length > 0 && (
        <Notice
          icon="time-outline"
          title={t('bulk.preview.deferred', { count: deferredRows.length })}
          message={t('bulk.preview.deferredMessage')}
        />
      )}
    </Column>
  );
}
