import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Cents } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';

interface Props {
  oldCents: Cents;
  newCents: Cents;
  currency: string;
  size?: 'regular' | 'large';
  /** Strikes out the new price. */
  hasFailed?: boolean;
}

export function PriceTransition({ oldCents, newCents, currency, size = 'regular', hasFailed }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { formatPrice } = useFormatters();
  const oldPrice = formatPrice(oldCents, currency);
  const newPrice = formatPrice(newCents, currency);
  const newPriceText = hasFailed ? (
    <AppText variant="small" color="secondaryText" style={styles.struckOut}>
      {newPrice}
    </AppText>
  ) : (
    <AppText variant={size === 'large' ? 'figure' : 'section'}>{newPrice}</AppText>
  );

  if (oldCents === newCents) return newPriceText;
  return (
    <Row accessible aria-label={t('priceTransition', { oldPrice, newPrice })} style={styles.row}>
      <AppText variant={size === 'large' ? 'body' : 'small'} color="secondaryText">
        {oldPrice}
      </AppText>
      <Icon name="arrow-forward" size={14} color="secondaryText" />
      {newPriceText}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacing.sm },
  struckOut: { textDecorationLine: 'line-through' },
});
