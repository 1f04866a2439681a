import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { NotificationPermission } from '../../services/device/notifications';
import { useSearchCheckStore } from '../../store/alerts/searchChecks';
import { useBlockStore } from '../../store/shop/blockStore';
import { Notice } from '../Notice';

interface Props {
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

/** Explains why a search that is switched on may raise no notification. */
export function AlertNotices({ permission, requestPermission }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const { device } = useServices();
  const isOnline = useIsOnline();
  const hasCheckFailed = useSearchCheckStore(({ hasFailed }) => hasFailed);
  const { isBlocked } = useBlockStore();
  const allowNotifications = permission === 'blocked' ? () => void device.openSystemSettings() : requestPermission;

  return (
    <>
      {permission && permission !== 'granted' && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          title={t('permission.title')}
          message={t(`permission.${permission}.message`)}
          actions={[{ label: t(`permission.${permission}.action`), onPress: allowNotifications }]}
        />
      )}
      {hasCheckFailed && isOnline && !isBlocked && (
        <Notice tone="danger" title={t('checkFailed')} message={t('checkFailedMessage')} />
      )}
    </>
  );
}
