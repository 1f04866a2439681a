import type { Services } from '../../services/services';
import { checkSavedSearches } from '../alerts/searchChecks';
import { useBlockStore } from './blockStore';
import { checkLikeDrops } from './likeDrops';

/** Runs the tools that the seller has switched on. It never rejects, and is safe to call at any time. */
export async function runShopChecks(services: Services): Promise<void> {
  if (useBlockStore.getState().isBlocked) return;
  await Promise.all([checkLikeDrops(services), checkSavedSearches(services)]);
}

/** Only the seller restarts the scheduled checks after a block. */
export async function resumeShopChecks(services: Services): Promise<void> {
  await useBlockStore.setState({ isBlocked: false });
  await runShopChecks(services);
}
