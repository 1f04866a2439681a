import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { Notice } from '../Notice';

/** Explains why the app needs the photo library that the seller has denied. */
export function PhotoAccessNotice(): ReactElement {
  const { t } = useTranslation('batches');
  const { openSystemSettings } = useServices().device;
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      title={t('sources.denied.title')}
      message={t('sources.denied.message')}
      actions={[{ label: t('sources.denied.openSettings'), onPress: () => void openSystemSettings() }]}
    />
  );
}
