import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { version } from '../../../package.json';
import { AppearanceCard } from '../../components/account/AppearanceCard';
import { ListingSettingsCard } from '../../components/account/ListingSettingsCard';
import { MarketplaceSettingsCard } from '../../components/account/MarketplaceSettingsCard';
import { QuotaCard } from '../../components/account/QuotaCard';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmedActionRow } from '../../components/ConfirmedActionRow';
import { Divider } from '../../components/Divider';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { deleteAccount, signOut } from '../../store/sessionActions';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const services = useServices();
  const { data: account, error, refetch } = useAccount();

  return (
    <Screen>
      <ScreenHeader
        isTab
        title={t('common:tabs.Settings')}
        subtitle={account && (account.email ?? t('settings.appleAccount'))}
      />
      <ScreenScrollView>
        <OfflineNotice message={t('settings.offline')} />
        {error && <ErrorNotice error={error} onRetry={() => void refetch()} />}
        <QuotaCard />
        {account && <ListingSettingsCard account={account} />}
        <MarketplaceSettingsCard />
        <AppearanceCard />
        <Card>
          <ConfirmedActionRow
            icon="log-out-outline"
            label={t('signOut.action')}
            dialog={{ title: t('signOut.title'), message: t('signOut.message'), confirmLabel: t('signOut.action') }}
            runAction={() => signOut(services)}
          />
          <Divider />
          <ConfirmedActionRow
            icon="trash-outline"
            tone="danger"
            label={t('deletion.action')}
            dialog={{ title: t('deletion.title'), message: t('deletion.message'), confirmLabel: t('deletion.confirm') }}
            runAction={() => deleteAccount(services)}
          />
        </Card>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('settings.version', { version })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
