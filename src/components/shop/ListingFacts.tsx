import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Listing } from '../../services/marketplace/types';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Layout';
import { LikeCount } from './LikeCount';

/** A listing's price and like count. */
export function ListingFacts({ listing }: { listing: Listing }): ReactElement {
  const { formatPrice } = useFormatters();
  return (
    <Row style={styles.row}>
      <AppText variant="section">{formatPrice(listing.priceCents, listing.currency)}</AppText>
      <LikeCount count={listing.likeCount} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap', columnGap: spacing.sm } });
