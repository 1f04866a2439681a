/** A "change" is creating or updating a draft, setting a price, or sending a reply. */
export const FAULT_DESCRIPTIONS = {
  refusal: 'The next change gets a 400 with a field message',
  serverError: 'The next change gets a 503 and is not applied',
  lostResponse: 'The next change is applied, and the connection closes',
  delayedChange: 'The next change gets a 504, and is applied when the failures are cleared',
  emptyDraft: 'The next draft gets a 200, and is stored with price 0 and no photos',
  rateLimit: 'The next write gets a 429 with Retry-After',
  block: 'The next request gets a 403 with an HTML page',
  pageFailure: 'The next request for a page after the first gets a 503',
} as const;

export type FaultName = keyof typeof FAULT_DESCRIPTIONS;

export const FAULT_NAMES = Object.keys(FAULT_DESCRIPTIONS) as FaultName[];

export const DEFAULT_REFUSAL_MESSAGE = 'This item needs a check by our team. Please try again later.';

export interface Fault {
  /** Matching requests that succeed before the fault starts. */
  skipCount: number;
  /** Matching requests that then fail. */
  count: number;
  retryAfterSeconds: number;
  message: string;
}

export type Faults = Map<FaultName, Fault>;

/** Counts one matching request, and returns the fault if it applies to that request. */
export function consumeFault(faults: Faults, name: FaultName): Fault | undefined {
  const fault = faults.get(name);
  if (!fault) return undefined;
  if (fault.skipCount > 0) {
    fault.skipCount -= 1;
    return undefined;
  }
  fault.count -= 1;
  if (fault.count === 0) faults.delete(name);
  return fault;
}
