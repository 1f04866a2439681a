import { z } from 'zod';

import { isMarketplaceError } from '../../services/marketplace/errors';
import { createAccountStore } from '../accountStore';

/** Whether the marketplace has blocked a check. It is stored, because each background task can start a new process. */
export const useBlockStore = createAccountStore({
  name: 'marketplace-block',
  version: 1,
  schema: z.object({ isBlocked: z.boolean() }),
  initialState: { isBlocked: false },
});

export async function stopChecksIfBlocked(error: unknown): Promise<void> {
  if (isMarketplaceError(error, 'blocked')) await useBlockStore.setState({ isBlocked: true });
}
