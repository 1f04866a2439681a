import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '../../services/marketplace/types';
import { StatusPill } from '../StatusPill';

/** Marks a listing that buyers cannot buy. */
export function ListingStatusPill({ listing }: { listing: Listing | null }): ReactElement | null {
  const { t } = useTranslation('messages');
  if (!listing || listing.status === 'active') return null;
  const { status } = listing;
  return <StatusPill tone={status === 'sold' ? 'success' : 'warning'} label={t(`listing.statuses.${status}`)} />;
}
