import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Item } from '../../../services/api/types';
import { isAwaitingPush } from '../../../store/items/itemState';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { Icon } from '../../Icon';
import { Row } from '../../Layout';
import { Touchable } from '../../Touchable';
import { ItemPrice } from '../ItemPrice';

/** The chosen price, as a button while it can be changed. */
export function PriceButton({ item, onPress }: { item: Item; onPress: () => void }): ReactElement {
  const { t } = useTranslation('editor');
  if (!isAwaitingPush(item)) return <ItemPrice item={item} variant="figure" />;
  if (item.priceChosen === null)
    return <Button variant="outline" icon="pricetag-outline" label={t('price.heading')} onPress={onPress} />;

  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Row gap="xs">
        <AppText variant="badge" color="primary">
          {t('price.heading')}
        </AppText>
        <Icon name="chevron-up" size={12} />
      </Row>
      <ItemPrice item={item} variant="figure" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
