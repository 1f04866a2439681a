import { removeInvalidCharacters, truncateText } from './text';

export type MarketplaceErrorKind =
  /** A 401 or no session cookie. The client has already called `onSessionExpired`. */
  | 'sessionExpired'
  /** The marketplace rejected the request and stored nothing. `sellerMessage` gives its reasons. */
  | 'refused'
  /** A 429 that outlasted the client's own retries. Stop the run for `retryAfterSeconds`. */
  | 'rateLimited'
  /** A 403 with an HTML page. Stop the run, and do not retry automatically. */
  | 'blocked'
  /** No response from the marketplace, or a timeout. A write may have been applied, or may still be. */
  | 'network'
  /** A 5xx from the marketplace itself. A write may have been applied. */
  | 'unavailable'
  /** An earlier create call got no response and can still be applied, so no second one was sent. */
  | 'createPending'
  | 'notFound'
  /** The draft's currency is not the shop's, `shopCurrency`. Nothing was sent. */
  | 'currencyMismatch'
  /** The response does not follow the wire contract, or a draft still differs after its repair. */
  | 'unexpectedResponse';

const UNCERTAIN_KINDS: MarketplaceErrorKind[] = ['network', 'unavailable', 'unexpectedResponse'];
/** A browser reports 0 for a failed request, and a gateway sends 502 or 504 when it gets no response itself. */
const NO_RESPONSE_STATUSES = [0, 502, 504];
/** Several field messages fit, and the notice that shows them stays within a small screen. */
const MAX_SELLER_MESSAGE_LENGTH = 300;

export interface FieldMessage {
  field: string;
  message: string;
}

interface MarketplaceErrorDetails {
  fieldMessages?: FieldMessage[];
  retryAfterSeconds?: number;
  shopCurrency?: string;
  cause?: unknown;
}

/** `message` is for logs. Screens translate `kind`, and show `sellerMessage` when there is one. */
export class MarketplaceError extends Error {
  override readonly name = 'MarketplaceError';
  readonly kind: MarketplaceErrorKind;
  readonly fieldMessages: FieldMessage[];
  readonly retryAfterSeconds: number | undefined;
  readonly shopCurrency: string | undefined;

  constructor(kind: MarketplaceErrorKind, message: string, details: MarketplaceErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.kind = kind;
    this.fieldMessages = details.fieldMessages ?? [];
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.shopCurrency = details.shopCurrency;
  }

  /** The marketplace's own explanation of a refusal. */
  get sellerMessage(): string | undefined {
    const text = this.fieldMessages.map(({ message }) => message).join(' ');
    return truncateText(removeInvalidCharacters(text), MAX_SELLER_MESSAGE_LENGTH) || undefined;
  }
}

export function isMarketplaceError(error: unknown, kind?: MarketplaceErrorKind): error is MarketplaceError {
  return error instanceof MarketplaceError && (kind === undefined || error.kind === kind);
}

/** Returns the kind of a failure that the request's content did not cause, and undefined for any other `status`. */
export function findStatusErrorKind(status: number): MarketplaceErrorKind | undefined {
  if (NO_RESPONSE_STATUSES.includes(status)) return 'network';
  if (status === 401) return 'sessionExpired';
  if (status === 403) return 'blocked';
  if (status === 429) return 'rateLimited';
  return status >= 500 ? 'unavailable' : undefined;
}

/** Returns whether the marketplace answered with `error`, and has therefore finished with the request. */
export function isResponseError(error: unknown): boolean {
  return isMarketplaceError(error) && error.kind !== 'network';
}

/** Returns whether the marketplace may have stored a write that ended with `error`. */
export function isWriteUncertain(error: unknown): boolean {
  return isMarketplaceError(error) && UNCERTAIN_KINDS.includes(error.kind);
}
