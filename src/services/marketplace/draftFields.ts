import { parseDecimalAmount } from '../../domain/money';
import { ApiError } from '../api/errors';
import type { Item } from '../api/types';
import type { DraftFields } from './types';

export function getDraftFields(item: Item): DraftFields {
  if (item.priceChosen === null) throw new ApiError('itemIncomplete', `Item ${item.id} has no priceChosen`);
  return { ...item, priceCents: parseDecimalAmount(item.priceChosen) };
}
