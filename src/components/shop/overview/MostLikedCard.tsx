import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListingNavigation } from '../../../hooks/shop/useListingNavigation';
import type { Listing } from '../../../services/marketplace/types';
import { spacing } from '../../../theme/tokens';
import { Card } from '../../Card';
import { Row } from '../../Layout';
import { SectionTitle } from '../../SectionTitle';
import { Touchable } from '../../Touchable';
import { ListingTileContent } from '../ListingTileContent';

const TILE_COUNT = 3;

export function MostLikedCard({ listings }: { listings: Listing[] }): ReactElement | null {
  const { t } = useTranslation('shop');
  const openListing = useListingNavigation();
  const mostLiked = listings
    .filter(({ likeCount }) => likeCount > 0)
    .sort((first, second) => second.likeCount - first.likeCount)
    .slice(0, TILE_COUNT);
  if (mostLiked.length === 0) return null;

  return (
    <Card>
      <SectionTitle icon="flame-outline" title={t('mostLiked')} />
      <Row style={styles.tiles}>
        {mostLiked.map((listing) => (
          <Touchable key={listing.id} onPress={() => openListing(listing.id, listing.title)} style={styles.tile}>
            <ListingTileContent listing={listing} />
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'flex-start', marginHorizontal: -spacing.xs },
  tile: { width: `${100 / TILE_COUNT}%`, paddingHorizontal: spacing.xs },
});
