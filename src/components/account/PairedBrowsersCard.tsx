import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExtensionRevocation, usePairedExtensions } from '../../hooks/account/usePairing';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ConfirmedActionRow } from '../ConfirmedActionRow';
import { Column } from '../Layout';

export function PairedBrowsersCard(): ReactElement | null {
  const { t } = useTranslation('account');
  const { formatDateTime } = useFormatters();
  const extensions = usePairedExtensions().data ?? [];
  const revokeExtension = useExtensionRevocation();
  if (extensions.length === 0) return null;

  return (
    <Card>
      <Column>
        <AppText variant="section" role="heading">
          {t('pairing.browsers')}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {t('pairing.revoke')}
        </AppText>
      </Column>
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
        />
      ))}
    </Card>
  );
}
