import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListingNavigation } from '../../hooks/shop/useListingNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { Listing } from '../../services/marketplace/types';
import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { ListingThumbnail } from '../shop/ListingThumbnail';
import { Touchable } from '../Touchable';
import { ListingStatusPill } from './ListingStatusPill';

const THUMBNAIL_SIZE = 48;

/** The listing that a thread is about. */
export function ThreadListingBar({ listing }: { listing: Listing | null }): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  const openListing = useListingNavigation();

  if (!listing) {
    return (
      <Row style={styles.bar}>
        <ListingThumbnail photoUrl={null} size={THUMBNAIL_SIZE} />
        <AppText variant="smallStrong" color="secondaryText">
          {t('listing.deleted')}
        </AppText>
      </Row>
    );
  }
  return (
    <Touchable onPress={() => openListing(listing.id, listing.title)} style={styles.bar}>
      <ListingThumbnail photoUrl={listing.photoUrl} size={THUMBNAIL_SIZE} />
      <Column fill>
        <AppText variant="smallStrong" numberOfLines={1}>
          {listing.title}
        </AppText>
        <AppText variant="small" color="secondaryText" numberOfLines={1}>
          <AppText variant="smallStrong" color="primary">
            {formatPrice(listing.priceCents, listing.currency)}
          </AppText>
          {[listing.size, listing.condition].map((fact) => fact && ` · ${fact}`)}
        </AppText>
      </Column>
      <ListingStatusPill listing={listing} />
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
