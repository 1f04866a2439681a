import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Listing } from '../../services/marketplace/types';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';

/** A listing's price and like count. */
export function ListingFacts({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('shop');
  const { formatNumber, formatPrice } = useFormatters();
  return (
    <Row style={styles.row}>
      <AppText variant="section">{formatPrice(listing.priceCents, listing.currency)}</AppText>
      <Row accessible aria-label={t('likeCount', { count: listing.likeCount })} style={styles.likes}>
        <Icon name="heart-outline" size={13} color="secondaryText" />
        <AppText variant="caption" color="secondaryText">
          {formatNumber(listing.likeCount)}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap', columnGap: spacing.sm }, likes: { gap: 2 } });
