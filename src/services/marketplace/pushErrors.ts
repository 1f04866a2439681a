import { ApiError, type ApiErrorCode } from '../api/errors';
import { isMarketplaceError } from './errors';

const ITEM_ERROR_CODES: ApiErrorCode[] = [
  'currencyMismatch',
  'invalidRequest',
  'itemBusy',
  'itemIncomplete',
  'itemReadOnly',
  'notFound',
  'pushInProgress',
];

/** Any other error, such as an exhausted quota, an expired session or a block, would also fail the next item's push. */
export function isItemPushError(error: unknown): boolean {
  if (error instanceof ApiError) return ITEM_ERROR_CODES.includes(error.code);
  return isMarketplaceError(error, 'refused') || isMarketplaceError(error, 'createPending');
}
