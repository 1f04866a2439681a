import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Inbox } from '../../components/messages/Inbox';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ShopToolGate } from '../../components/shop/ShopToolGate';
import { StatusPill } from '../../components/StatusPill';
import { useUnreadThreadCount } from '../../hooks/shop/useUnreadThreadCount';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const count = useUnreadThreadCount();

  return (
    <Screen>
      <ScreenHeader isTab title={t('common:tabs.Messages')}>
        {count > 0 && <StatusPill icon="mail-unread-outline" label={t('inbox.unreadCount', { count })} />}
      </ScreenHeader>
      <ShopToolGate>{(shop) => <Inbox shopId={shop.id} />}</ShopToolGate>
    </Screen>
  );
}
