import type { Schemas } from './types';

/** The server's codes, plus `network` for a request that got no response. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'network';

const TRANSIENT_CODES: ApiErrorCode[] = ['network', 'serverError', 'serviceUnavailable', 'throttled'];

/** `message` is for logs. Screens translate `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly fieldErrors: Schemas['FieldError'][];

  constructor(code: ApiErrorCode, message: string, fieldErrors: Schemas['FieldError'][] = []) {
    super(message);
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export function isApiError(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns whether the same request can succeed later. */
export function isTransientApiError(error: unknown): boolean {
  return error instanceof ApiError && TRANSIENT_CODES.includes(error.code);
}

export function isGenerationQuotaError(error: unknown): boolean {
  return isApiError(error, 'quotaExceeded') || isApiError(error, 'freeGenerationLimitReached');
}
