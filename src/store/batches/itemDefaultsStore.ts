import { z } from 'zod';

import { createAccountStore } from '../accountStore';

/** The condition and department that the seller last chose for a batch. */
export const useItemDefaultsStore = createAccountStore({
  name: 'item-defaults',
  version: 1,
  schema: z.object({
    condition: z.enum(['newTags', 'newNoTags', 'veryGood', 'good', 'satisfactory']),
    department: z.enum(['women', 'men', 'children']).nullable(),
  }),
  initialState: { condition: 'veryGood', department: null },
});
