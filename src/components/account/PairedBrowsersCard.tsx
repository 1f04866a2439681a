import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExtensionRevocation, usePairedExtensions } from '../../hooks/account/usePairing';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ConfirmedActionRow } from '../ConfirmedActionRow';

export function PairedBrowsersCard(): ReactElement | null {
  const { t } = useTranslation('account');
  const { formatDateTime } = useFormatters();
  const extensions = usePairedExtensions().data ?? [];
  const revokeExtension = useExtensionRevocation();
  if (extensions.length === 0) return null;

  return (
    <Card>
      <AppText variant="section" role="heading">
        {t('pairing.browsers')}
      </AppText>
      {extensions.map(({ id, name, lastUsedAt }) => (
        <ConfirmedActionRow
          key={id}
          icon="laptop-outline"
          label={name}
          description={t('pairing.lastUsed', { date: formatDateTime(lastUsedAt) })}
          dialog={{
            title: t('pairing.revokeTitle'),
            message: t('pairing.revokeMessage'),
            confirmLabel: t('pairing.revokeConfirm'),
          }}
          runAction={() => revokeExtension(id)}
        >
          <AppText variant="smallStrong" color="danger">
            {t('pairing.revokeConfirm')}
          </AppText>
        </ConfirmedActionRow>
      ))}
    </Card>
  );
}
