import { z } from 'zod';

import { createAccountStore } from '../accountStore';

/** The matches that each search had when the seller last left Search Alerts. */
export const useSeenMatchStore = createAccountStore({
  name: 'seen-matches',
  version: 1,
  schema: z.object({ listingIdsBySearchId: z.record(z.string(), z.array(z.string())) }),
  initialState: { listingIdsBySearchId: {} },
});
