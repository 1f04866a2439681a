export const queryKeys = {
  account: ['account'],
  quota: ['quota'],
  plans: ['plans'],
  entitlement: ['entitlement'],
  pairedExtensions: ['pairedExtensions'],
  batchList: ['batchList'],
  editableItems: ['editableItems'],
  /** The prefix of every filtered item list. */
  itemLists: ['itemLists'],
  /** The prefixes of `getBatchKey` and `getItemKey`. */
  batches: ['batch'],
  items: ['item'],
  getBatchKey: (batchId: string) => ['batch', batchId],
  getItemKey: (itemId: string) => ['item', itemId],
} as const;
