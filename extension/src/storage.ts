import { storage } from 'wxt/utils/storage';

import type { Item, Schemas } from '../../src/services/api/types';
import type { PushResult } from '../../src/services/marketplace/types';
import type { Failure } from './failure';

/** What the extension needs in order to find the draft of an interrupted push. */
export interface PushRecord {
  pushId: string;
  photoIds: string[];
  /** When "Save draft" was clicked, in milliseconds since the epoch. It is removed once the website has answered. */
  unansweredCreateTime?: number;
}

export const PUSH_STEPS = ['queued', 'checking', 'filling', 'saving'] as const;
export type PushStep = (typeof PUSH_STEPS)[number];

/** Hemlist stops serving an item to the extension once it is pushed, so the state keeps what the popup shows. */
export interface SavedDraft extends PushResult {
  item: Item;
  photoUrl: string | null;
}

export type PushState =
  { status: 'running'; step: PushStep } | { status: 'failed'; failure: Failure } | ({ status: 'saved' } & SavedDraft);

export type PushStatesByItemId = Partial<Record<string, PushState>>;

export const storedPairing = storage.defineItem<Schemas['ExtensionSession'] | null>('local:pairing', {
  fallback: null,
  version: 1,
});

/** The service worker writes these states and the popup watches them. They last until the browser closes. */
export const storedPushStates = storage.defineItem<PushStatesByItemId>('session:pushStates', { fallback: {} });

export const storedPushRecords = storage.defineItem<Partial<Record<string, PushRecord>>>('local:pushRecords', {
  fallback: {},
  version: 1,
});
