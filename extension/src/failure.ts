import { ApiError, type ApiErrorCode } from '../../src/services/api/errors';
import { MarketplaceError, type MarketplaceErrorKind } from '../../src/services/marketplace/errors';

/** The form's tab was closed, or the form did not behave as expected. */
export class FormInterruptedError extends Error {
  override readonly name = 'FormInterruptedError';
}

/** An error as plain data, which can be stored and sent between the extension's contexts. */
export type Failure =
  | { source: 'api'; code: ApiErrorCode }
  | { source: 'marketplace'; kind: MarketplaceErrorKind; sellerMessage: string | undefined }
  | { source: 'form' }
  | { source: 'unknown' };

export function convertToFailure(error: unknown): Failure {
  if (error instanceof ApiError) return { source: 'api', code: error.code };
  if (error instanceof MarketplaceError) {
    return { source: 'marketplace', kind: error.kind, sellerMessage: error.sellerMessage };
  }
  return { source: error instanceof FormInterruptedError ? 'form' : 'unknown' };
}
