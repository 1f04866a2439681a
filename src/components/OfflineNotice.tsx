import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { Notice } from './Notice';

interface Props {
  /** Says what waits for the connection on this screen. */
  message?: string;
}

export function OfflineNotice({ message }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Notice tone="warning" icon="cloud-offline-outline" title={t('offline.title')} message={message} />;
}
