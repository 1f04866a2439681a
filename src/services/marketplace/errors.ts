export type MarketplaceErrorKind =
  /** A 401 or no session cookie. The client has already called `onSessionExpired`. */
  | 'sessionExpired'
  /** The marketplace rejected the request and stored nothing. `sellerMessage` gives its reasons. */
  | 'refused'
  /** A 429 that outlasted the client's own retries. Stop the run for `retryAfterSeconds`. */
  | 'rateLimited'
  /** A 403 with an HTML page. Stop the run, and do not retry automatically. */
  | 'blocked'
  /** No response, or a timeout. A write may have been applied. */
  | 'network'
  /** A 5xx. A write may have been applied. */
  | 'unavailable'
  | 'notFound'
  /** The draft's currency is not the shop's, `shopCurrency`. Nothing was sent. */
  | 'currencyMismatch'
  /** The response does not follow the wire contract, or a draft still differs after its repair. */
  | 'unexpectedResponse';

const UNCERTAIN_KINDS: MarketplaceErrorKind[] = ['network', 'unavailable', 'unexpectedResponse'];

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
    return this.fieldMessages.map(({ message }) => message).join(' ') || undefined;
  }
}

export function isMarketplaceError(error: unknown, kind?: MarketplaceErrorKind): error is MarketplaceError {
  return error instanceof MarketplaceError && (kind === undefined || error.kind === kind);
}

/** Returns whether the marketplace may have stored a write that ended with `error`. */
export function isWriteUncertain(error: unknown): boolean {
  return isMarketplaceError(error) && UNCERTAIN_KINDS.includes(error.kind);
}
