import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseDecimalAmount } from '../../domain/money';
import { useListingNavigation } from '../../hooks/shop/useListingNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import type { Schemas } from '../../services/api/types';
import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { ListingThumbnail } from '../shop/ListingThumbnail';
import { Touchable } from '../Touchable';

/** Leaves the third tile cut off on every phone, which shows that the row scrolls. */
const TILE_WIDTH = 128;

interface Props {
  match: Schemas['SearchMatch'];
  isNew: boolean;
}

export function MatchTile({ match, isNew }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const { formatPrice } = useFormatters();
  const openListing = useListingNavigation();

  return (
    <Touchable onPress={() => openListing(match.listingId, match.title)} style={styles.tile}>
      <ListingThumbnail photoUrl={match.photoUrl} size={TILE_WIDTH}>
        {isNew && (
          <View style={styles.badge}>
            <AppText variant="badge" color="onPrimary">
              {t('search.new')}
            </AppText>
          </View>
        )}
      </ListingThumbnail>
      <Column>
        <Row style={styles.facts}>
          <AppText variant="section">{formatPrice(parseDecimalAmount(match.price), match.currency)}</AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {match.size}
          </AppText>
        </Row>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {match.title}
        </AppText>
      </Column>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  tile: { width: TILE_WIDTH, gap: 6 },
  facts: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.xs },
  badge: {
    position: 'absolute',
    top: 6,
    left: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
