import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PreviewRow } from '../../../domain/bulkPrice';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { StatusPill } from '../../StatusPill';
import { ListingRow } from '../ListingRow';
import { PillRow } from '../PillRow';
import { PriceTransition } from '../PriceTransition';
import { RowCard } from '../RowCard';

interface Props {
  row: PreviewRow;
  photoUrl: string | null | undefined;
  currency: string;
  onDeselect: () => void;
}

export function PreviewCard({ row, photoUrl, currency, onDeselect }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { title, oldPriceCents, newPriceCents, flags } = row;
  return (
    <RowCard>
      <Row gap="xs">
        <Column fill>
          <ListingRow title={title} photoUrl={photoUrl}>
            <PriceTransition oldCents={oldPriceCents} newCents={newPriceCents} currency={currency} />
            {flags.length > 0 && (
              <PillRow>
                {flags.map((flag) => (
                  <StatusPill key={flag} tone="warning" label={t(`bulk.flags.${flag}`)} />
                ))}
              </PillRow>
            )}
          </ListingRow>
        </Column>
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('bulk.preview.leaveOutListing', { title })}
          onPress={onDeselect}
        />
      </Row>
    </RowCard>
  );
}
