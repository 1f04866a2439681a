import { browser } from 'wxt/browser';

import type { PopupCommand } from '../messages';

export function sendCommand(command: PopupCommand): void {
  void browser.runtime.sendMessage(command);
}
