import type { PlansReason } from '../../navigation/routes';
import type { Quota } from '../../services/api/types';

/** Returns why `quota` does not cover a generation. */
export function getPlansReason({ plan, remaining, remainingGenerations }: Quota): PlansReason {
  if (remainingGenerations > 0) return 'batchExceedsQuota';
  if (plan !== 'free') return 'generationsUsed';
  return remaining > 0 ? 'dailyFreeLimit' : 'freeListingsUsed';
}
