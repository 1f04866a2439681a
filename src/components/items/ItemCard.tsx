import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useItemView } from '../../hooks/items/useItem';
import { useItemNavigation } from '../../hooks/items/useItemNavigation';
import { spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { EmptyFieldsHint } from './EmptyFieldsHint';
import { GenerationRetryButton } from './GenerationRetryButton';
import { ItemCover } from './ItemCover';
import { ItemHeadline } from './ItemHeadline';
import { ItemNotice } from './ItemNotice';
import { ItemPrice } from './ItemPrice';
import { ItemStatePill } from './ItemStatePill';
import { PushButton } from './PushButton';

const COVER_WIDTH = 92;

/** An item in Batch Review. */
export const ItemCard = memo(function ItemCard({ itemId }: { itemId: string }): ReactElement | null {
  const view = useItemView(itemId);
  const openItem = useItemNavigation();
  if (!view) return null;

  const { item, state } = view;
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openItem(item)} style={styles.row}>
        <ItemCover item={item} size={COVER_WIDTH} />
        <Column fill gap="sm" style={styles.texts}>
          <Row gap="xs">
            <Column fill gap="xs">
              <ItemHeadline item={item} titleVariant="bodyStrong" />
              <EmptyFieldsHint view={view} />
            </Column>
            <Icon name="chevron-forward" size={18} color="secondaryText" />
          </Row>
          <Row gap="xs" style={styles.footer}>
            {/* The wrapper keeps the pill at the right when there is no price. */}
            <Column>
              <ItemPrice item={item} variant="header" />
            </Column>
            <ItemStatePill state={state} />
          </Row>
        </Column>
      </Touchable>
      <ItemNotice view={view} />
      {state === 'failed' && <GenerationRetryButton key={item.id} itemId={item.id} variant="tinted" size="small" />}
      {(state === 'pushFailed' || state === 'pushInterrupted') && (
        <PushButton view={view} variant="tinted" size="small" />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { alignSelf: 'stretch', justifyContent: 'space-between', paddingVertical: spacing.xs },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
