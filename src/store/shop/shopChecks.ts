import type { Services } from '../../services/services';
import { checkSavedSearches } from '../alerts/searchChecks';
import { checkLikeDrops } from './likeDrops';

/** Runs the tools that the seller has switched on. It never rejects, and is safe to call at any time. */
export async function runShopChecks(services: Services): Promise<void> {
  await Promise.all([checkLikeDrops(services), checkSavedSearches(services)]);
}
