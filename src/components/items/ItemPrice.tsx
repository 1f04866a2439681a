import type { ReactElement } from 'react';

import { parseDecimalAmount } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import type { Item } from '../../services/api/types';
import type { TextVariant } from '../../theme/tokens';
import { AppText } from '../AppText';

export function ItemPrice({ item, variant }: { item: Item; variant: TextVariant }): ReactElement | null {
  const { formatPrice } = useFormatters();
  if (item.priceChosen === null) return null;
  return <AppText variant={variant}>{formatPrice(parseDecimalAmount(item.priceChosen), item.currency)}</AppText>;
}
