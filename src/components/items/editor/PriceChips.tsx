import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseDecimalAmount, PRICE_CHOICES } from '../../../domain/money';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Item } from '../../../services/api/types';
import { editItem } from '../../../store/items/editStore';
import { getSuggestedPrice } from '../../../store/items/itemEdits';
import { defineStyles } from '../../../theme/defineStyles';
import { AppText } from '../../AppText';
import { Touchable } from '../../Touchable';

export function PriceChips({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const { formatPrice } = useFormatters();

  return (
    <View role="radiogroup" aria-label={t('price.suggestions')} style={styles.group}>
      {PRICE_CHOICES.map((priceChoice) => {
        const price = getSuggestedPrice(item, priceChoice);
        const isSelected = priceChoice === item.priceChoice;
        return (
          <Touchable
            key={priceChoice}
            role="radio"
            aria-checked={isSelected}
            onPress={() => editItem(item.id, { priceChoice })}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText variant="caption" color={isSelected ? 'onPrimary' : 'secondaryText'} numberOfLines={1}>
              {t(`common:priceChoices.${priceChoice}`)}
            </AppText>
            <AppText variant="header" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1} adjustsFontSizeToFit>
              {price !== null && formatPrice(parseDecimalAmount(price), item.currency)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  group: { flexDirection: 'row', gap: spacing.sm },
  chip: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
