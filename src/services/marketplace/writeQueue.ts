import pLimit from 'p-limit';

import { isMarketplaceError, type MarketplaceError } from './errors';

export type EnqueueWrite = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations one at a time. A block also rejects every operation that is waiting, without running it. */
export function createWriteQueue(): EnqueueWrite {
  const limit = pLimit(1);
  let latestBlock: MarketplaceError | undefined;

  return (operation) => {
    const blockAtEnqueue = latestBlock;
    return limit(async () => {
      if (latestBlock && latestBlock !== blockAtEnqueue) throw latestBlock;
      try {
        return await operation();
      } catch (error) {
        if (isMarketplaceError(error, 'blocked')) latestBlock = error;
        throw error;
      }
    });
  };
}
