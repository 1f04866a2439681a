import { browser } from 'wxt/browser';
import { defineBackground } from 'wxt/utils/define-background';

import { clearQueue, enqueuePushCommand } from '../background/pushQueue';
import type { PopupCommand } from '../messages';
import { removePushStates } from '../pushStates';

export default defineBackground(() => {
  // A worker that has just started runs no push, whatever its predecessor stored.
  void removePushStates(['running']);
  browser.runtime.onMessage.addListener((command: PopupCommand) => {
    void (command.type === 'clearQueue' ? clearQueue() : enqueuePushCommand(command));
  });
});
