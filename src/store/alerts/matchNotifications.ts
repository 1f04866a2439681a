import { z } from 'zod';

import { createFormatters } from '../../domain/formatters';
import { parseDecimalAmount } from '../../domain/money';
import { i18n } from '../../locales/i18n';
import type { Schemas } from '../../services/api/types';
import type { LocalNotification, NotificationPermission, Notifications } from '../../services/device/notifications';
import { getSearchName } from './searchCriteria';

/** A broad search can find dozens of listings in one check. Those beyond this count share one notification. */
const MAX_SINGLE_NOTIFICATION_COUNT = 3;

/** The data of a notification for one match. It holds no URL, so a press can only ever open the marketplace. */
export const matchDataSchema = z.object({ listingId: z.string(), title: z.string() });

const t = i18n.getFixedT(null, 'alerts');

function createMatchNotification(name: string, match: Schemas['SearchMatch']): LocalNotification {
  const { listingId, title, size, price, currency } = match;
  const priceText = createFormatters(i18n.language).formatPrice(parseDecimalAmount(price), currency);
  return {
    id: `listing-${listingId}`,
    title: t('notification.match', { name }),
    body: [title, size, priceText].filter(Boolean).join(' · '),
    data: { listingId, title },
  };
}

export async function requestNotificationPermission(notifications: Notifications): Promise<NotificationPermission> {
  await notifications.setUpChannel(t('title'));
  return notifications.requestPermission();
}

/** `matches` are newest first. */
export async function notifyMatches(
  notifications: Notifications,
  search: Schemas['ClaimedSearch'],
  matches: Schemas['SearchMatch'][],
): Promise<void> {
  if (matches.length === 0 || (await notifications.getPermission()) !== 'granted') return;
  await notifications.setUpChannel(t('title'));
  const name = getSearchName(search);

  const count = matches.length - MAX_SINGLE_NOTIFICATION_COUNT;
  if (count > 0) {
    const title = t('notification.more', { name, count });
    await notifications.showNotification({ id: search.id, title, body: t('notification.moreBody'), data: {} });
  }
  // The system puts the last notification on top.
  for (const match of matches.slice(0, MAX_SINGLE_NOTIFICATION_COUNT).reverse()) {
    await notifications.showNotification(createMatchNotification(name, match));
  }
}
