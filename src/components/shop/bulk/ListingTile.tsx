import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Listing } from '../../../services/marketplace/types';
import { defineStyles } from '../../../theme/defineStyles';
import { SelectionMark } from '../../SelectionMark';
import { Touchable } from '../../Touchable';
import { ListingTileContent } from '../ListingTileContent';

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
      <ListingTileContent listing={listing}>
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.border]} />}
        <SelectionMark isSelected={isSelected} />
      </ListingTileContent>
    </Touchable>
  );
});

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  tile: { paddingHorizontal: TILE_PADDING, paddingBottom: spacing.md },
  border: { borderWidth: 3, borderColor: colors.primary, borderRadius: radii.thumbnail },
}));
