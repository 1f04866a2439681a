import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useItemView } from '../../hooks/items/useItem';
import { useItemNavigation } from '../../hooks/items/useItemNavigation';
import { spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ItemCover } from './ItemCover';
import { ItemHeadline } from './ItemHeadline';
import { ItemPrice } from './ItemPrice';
import { ItemStatePill } from './ItemStatePill';

/** An item in the grid of the Items tab. */
export const ItemTile = memo(function ItemTile({ itemId }: { itemId: string }): ReactElement | null {
  const view = useItemView(itemId);
  const openItem = useItemNavigation();
  if (!view) return null;

  const { item, state } = view;
  return (
    <Card onPress={() => openItem(item)} style={styles.card}>
      <ItemCover item={item} size="100%" />
      <Column gap="sm" style={styles.texts}>
        <ItemHeadline item={item} titleVariant="smallStrong" />
        <Row gap="xs" style={styles.footer}>
          <ItemPrice item={item} variant="section" />
          <ItemStatePill state={state} />
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, margin: spacing.md / 2, padding: spacing.md / 2 },
  texts: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.xs },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
