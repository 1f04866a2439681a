import { browser } from 'wxt/browser';

import { getPalette } from '../../src/theme/palettes';
import { storedPushStates, type PushState, type PushStatesByItemId } from './storage';

const palette = getPalette('linen', false);

/** The first status that any push has selects the toolbar badge, which reports progress while the popup is closed. */
const BADGES = [
  { status: 'running', text: '…', color: palette.primary },
  { status: 'failed', text: '!', color: palette.danger },
  { status: 'saved', text: '✓', color: palette.success },
];

async function updateStates(update: (states: PushStatesByItemId) => PushStatesByItemId): Promise<void> {
  // The lock also excludes the popup, which shares the service worker's origin.
  await navigator.locks.request('pushStates', async () => {
    const states = update(await storedPushStates.getValue());
    await storedPushStates.setValue(states);

    const badge = BADGES.find(({ status }) => Object.values(states).some((state) => state?.status === status));
    await browser.action.setBadgeText({ text: badge?.text ?? '' });
    if (badge) await browser.action.setBadgeBackgroundColor({ color: badge.color });
  });
}

export function setPushState(itemId: string, state: PushState | undefined): Promise<void> {
  return updateStates((states) => ({ ...states, [itemId]: state }));
}

export function removePushStates(statuses: PushState['status'][]): Promise<void> {
  return updateStates((states) =>
    Object.fromEntries(Object.entries(states).filter(([, state]) => state && !statuses.includes(state.status))),
  );
}
