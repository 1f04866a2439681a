import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDropHistory } from '../../../hooks/shop/useDropHistory';
import type { Listing } from '../../../services/marketplace/types';
import { Divider } from '../../Divider';
import { ErrorNotice } from '../../ErrorNotice';
import { Field } from '../../Field';
import { DropDetails } from './DropDetails';

interface Props {
  shopId: string;
  listing: Listing;
}

/** Shows the first page of a listing's drops, or nothing before its first one. */
export function ListingDropHistory({ shopId, listing }: Props): ReactElement | null {
  const { t } = useTranslation('shop');
  const { data: changes, error, refetch } = useDropHistory(shopId, listing.id);

  if (!changes?.length) return error && <ErrorNotice error={error} onRetry={() => void refetch()} />;
  return (
    <>
      <Divider />
      <Field label={t('likeDrop.views.history')}>
        {changes.map((change) => (
          <DropDetails key={change.id} change={change} currency={listing.currency} />
        ))}
      </Field>
    </>
  );
}
