/** The pushes that run in this process, and the error of each item's latest one. */
import { create } from 'zustand';

import type { PushProgress } from '../../services/marketplace/types';

export interface PushActivity {
  /** Set while a push of the item, or its reconciliation, runs. */
  progress?: PushProgress | { step: 'preparing' };
  error?: unknown;
}

export const usePushActivityStore = create<Record<string, PushActivity | undefined>>(() => ({}));

export function setPushActivity(itemId: string, activity: PushActivity | undefined): void {
  usePushActivityStore.setState({ [itemId]: activity });
}

/** Runs `operation` unless another one holds the item's lock, as it does after a double tap. */
export async function runWithPushLock(itemId: string, operation: () => Promise<void>): Promise<void> {
  if (usePushActivityStore.getState()[itemId]?.progress) return;
  setPushActivity(itemId, { progress: { step: 'preparing' } });
  try {
    await operation();
    setPushActivity(itemId, undefined);
  } catch (error) {
    setPushActivity(itemId, { error });
    throw error;
  }
}
