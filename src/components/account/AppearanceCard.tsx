import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountUpdate } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getInterfaceLanguage } from '../../locales/i18n';
import { getLanguageChoices, INTERFACE_LANGUAGES, type InterfaceLanguage } from '../../locales/languages';
import { setInterfaceLanguage } from '../../store/displaySettingsStore';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ChoiceRow } from './ChoiceRow';
import { PalettePicker } from './PalettePicker';

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation('account');
  const { mutate: updateAccount } = useAccountUpdate();
  const isOnline = useIsOnline();

  function changeLanguage(interfaceLanguage: InterfaceLanguage): void {
    setInterfaceLanguage(interfaceLanguage);
    // The extension takes its language from the account.
    if (isOnline) updateAccount({ interfaceLanguage });
  }

  return (
    <Card>
      <AppText variant="section" role="heading">
        {t('settings.appearance')}
      </AppText>
      <PalettePicker />
      <Divider />
      <ChoiceRow
        icon="globe-outline"
        label={t('settings.interfaceLanguage')}
        choices={getLanguageChoices(INTERFACE_LANGUAGES)}
        value={getInterfaceLanguage()}
        onChange={changeLanguage}
      />
    </Card>
  );
}
