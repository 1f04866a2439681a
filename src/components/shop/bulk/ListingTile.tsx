import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Listing } from '../../../services/marketplace/types';
import { defineStyles } from '../../../theme/defineStyles';
import { AppText } from '../../AppText';
import { SelectionMark } from '../../SelectionMark';
import { Touchable } from '../../Touchable';
import { ListingFacts } from '../ListingFacts';
import { ListingThumbnail } from '../ListingThumbnail';

/** Half the gap between two tiles. */
export const TILE_PADDING = 5;

interface Props {
  listing: Listing;
  isSelected: boolean;
  onSelect: (listingIds: string[], isSelected: boolean) => void;
}

export const ListingTile = memo(function ListingTile({ listing, isSelected, onSelect }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onSelect([listing.id], !isSelected)}
      style={styles.tile}
    >
      <ListingThumbnail photoUrl={listing.photoUrl} size="100%">
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.border]} />}
        <SelectionMark isSelected={isSelected} />
      </ListingThumbnail>
      <View>
        <ListingFacts listing={listing} />
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {listing.title}
        </AppText>
      </View>
    </Touchable>
  );
});

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  tile: { gap: spacing.xs, paddingHorizontal: TILE_PADDING, paddingBottom: spacing.md },
  border: { borderWidth: 3, borderColor: colors.primary, borderRadius: radii.thumbnail },
}));
