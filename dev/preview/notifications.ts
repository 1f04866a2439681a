/** Shows each notification as a banner over the page. */
import type { NotificationPermission, Notifications } from '../../src/services/device/notifications';

/** Set this local storage entry to "blocked" to see a denied permission. */
const PERMISSION_KEY = 'preview-notification-permission';
const BANNER_DURATION_MS = 10_000;
const BANNER_STYLE = `
  padding: 12px 16px; border: 0; border-radius: 18px; background: #2c2c2e; color: white; cursor: pointer;
  font: 14px/20px system-ui; text-align: left; white-space: pre-line; box-shadow: 0 6px 24px #0004`;

const pressListeners = new Set<(data: unknown) => void>();
const bannerList = document.body.appendChild(document.createElement('div'));
bannerList.style.cssText = 'position: fixed; inset: 8px 8px auto; z-index: 10000; display: grid; gap: 6px';

function readPermission(): NotificationPermission {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'requestable') as NotificationPermission;
}

export const previewNotifications: Notifications = {
  setUpChannel: () => Promise.resolve(),
  getPermission: () => Promise.resolve(readPermission()),
  requestPermission() {
    if (readPermission() === 'requestable') localStorage.setItem(PERMISSION_KEY, 'granted');
    return Promise.resolve(readPermission());
  },
  showNotification({ title, body, data }) {
    const banner = bannerList.appendChild(document.createElement('button'));
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${title}\n${body}`;
    banner.addEventListener('click', () => {
      banner.remove();
      for (const onPress of pressListeners) onPress(data);
    });
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    return Promise.resolve();
  },
  addPressListener(onPress) {
    pressListeners.add(onPress);
    return () => pressListeners.delete(onPress);
  },
  dismissAll() {
    bannerList.replaceChildren();
    return Promise.resolve();
  },
};
