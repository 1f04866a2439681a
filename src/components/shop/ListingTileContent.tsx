import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Listing } from '../../services/marketplace/types';
import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { LikeCount } from './LikeCount';
import { ListingThumbnail } from './ListingThumbnail';

/** A listing's photo above its price and title. `children` are drawn over the photo. */
export function ListingTileContent({ listing, children }: PropsWithChildren<{ listing: Listing }>): ReactElement {
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  return (
    <>
      <ListingThumbnail photoUrl={listing.photoUrl} size="100%">
        {listing.likeCount > 0 && (
          <View style={styles.badge}>
            <LikeCount count={listing.likeCount} />
          </View>
        )}
        {children}
      </ListingThumbnail>
      <AppText variant="section" style={styles.price}>
        {formatPrice(listing.priceCents, listing.currency)}
      </AppText>
      <AppText variant="caption" color="secondaryText" numberOfLines={2}>
        {listing.title}
      </AppText>
    </>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  price: { paddingTop: spacing.xs },
}));
