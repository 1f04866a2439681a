import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BulkEntry } from '../../../store/shop/bulkRunStore';
import { AppText } from '../../AppText';
import { Icon } from '../../Icon';
import { Column, Row } from '../../Layout';
import { ListingRow } from '../ListingRow';
import { PriceTransition } from '../PriceTransition';
import { RowCard } from '../RowCard';
import { STATUS_APPEARANCES } from './entryStatus';

interface Props {
  entry: BulkEntry;
  photoUrl: string | null | undefined;
  currency: string;
}

export const RunEntryCard = memo(function RunEntryCard({ entry, photoUrl, currency }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { icon, tone } = STATUS_APPEARANCES[entry.status];
  const statusText = entry.sellerMessage ?? t(`bulk.statuses.${entry.status}`);
  const hasFailed = entry.status !== 'waiting' && entry.status !== 'applied';

  return (
    <RowCard>
      <Row gap="sm">
        <Column fill>
          <ListingRow title={entry.title} photoUrl={photoUrl}>
            <PriceTransition
              oldCents={entry.oldPriceCents}
              newCents={entry.newPriceCents}
              currency={currency}
              hasFailed={hasFailed}
            />
          </ListingRow>
        </Column>
        <Column accessible role="img" aria-label={statusText} aria-hidden={hasFailed}>
          <Icon name={icon} color={tone} size={22} />
        </Column>
      </Row>
      {hasFailed && (
        <AppText variant="caption" color={tone}>
          {statusText}
        </AppText>
      )}
    </RowCard>
  );
});
