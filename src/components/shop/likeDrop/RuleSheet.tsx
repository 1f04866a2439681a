import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListings } from '../../../hooks/shop/useListings';
import type { RulesByListingId } from '../../../hooks/shop/usePriceRules';
import type { RuleEditor } from '../../../hooks/shop/useRuleEditor';
import { Divider } from '../../Divider';
import { Sheet } from '../../Sheet';
import { ListingFacts } from '../ListingFacts';
import { ListingRow } from '../ListingRow';
import { ListingDropHistory } from './ListingDropHistory';
import { RuleFormFields } from './RuleFormFields';

interface Props {
  shopId: string;
  rules: RulesByListingId;
  now: number;
  editor: RuleEditor;
}

export function RuleSheet({ shopId, rules, now, editor }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { listingsById } = useListings();
  const { form, isOpen, closeEditor, setForm } = editor;
  const listing = form && listingsById.get(form.listingId);

  return (
    <Sheet isOpen={isOpen && !!listing} onClose={closeEditor} title={t('tools.LikeDrop.title')}>
      {listing && (
        <>
          <ListingRow title={listing.title} photoUrl={listing.photoUrl}>
            <ListingFacts listing={listing} />
          </ListingRow>
          <Divider />
          <RuleFormFields
            shopId={shopId}
            listing={listing}
            rule={rules.get(listing.id)}
            now={now}
            form={form}
            onChange={setForm}
            onSaved={closeEditor}
          />
          <ListingDropHistory shopId={shopId} listing={listing} />
        </>
      )}
    </Sheet>
  );
}
