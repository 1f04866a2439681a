import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PairedBrowsersCard } from '../../components/account/PairedBrowsersCard';
import { PairingCodeCard } from '../../components/account/PairingCodeCard';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { MenuRow } from '../../components/MenuRow';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { usePairing } from '../../hooks/account/usePairing';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';

const STEPS = [
  { name: 'install', icon: 'extension-puzzle-outline' },
  { name: 'enter', icon: 'keypad-outline' },
  { name: 'save', icon: 'document-text-outline' },
] as const;

export function ExtensionPairingScreen({ navigation }: ScreenProps<'ExtensionPairing'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const marketplace = useServices().config.marketplace.name;
  const { code, error, isPaired, renewCode } = usePairing();

  return (
    <Screen>
      <ScreenHeader title={t('pairing.title')} />
      <ScreenScrollView>
        {isPaired ? (
          <EmptyState
            icon="checkmark"
            tone="success"
            title={t('pairing.pairedTitle')}
            message={t('pairing.pairedMessage')}
          >
            <Button label={t('common:done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <>
            <OfflineNotice message={t('pairing.offline')} />
            {error && <ErrorNotice error={error} onRetry={renewCode} />}
            <PairingCodeCard pairingCode={code} onRenew={renewCode} />
            <Card>
              <AppText variant="section" role="heading">
                {t('pairing.howItWorks')}
              </AppText>
              {STEPS.map(({ name, icon }) => (
                <MenuRow
                  key={name}
                  icon={icon}
                  label={t(`pairing.steps.${name}.title`)}
                  description={t(`pairing.steps.${name}.description`, { marketplace })}
                />
              ))}
            </Card>
          </>
        )}
        <PairedBrowsersCard />
      </ScreenScrollView>
    </Screen>
  );
}
