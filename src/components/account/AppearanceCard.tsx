import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getInterfaceLanguage } from '../../locales/i18n';
import { getLanguageChoices, INTERFACE_LANGUAGES } from '../../locales/languages';
import { setInterfaceLanguage } from '../../store/displaySettingsStore';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ChoiceRow } from './ChoiceRow';
import { PalettePicker } from './PalettePicker';

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation('account');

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
        onChange={setInterfaceLanguage}
      />
    </Card>
  );
}
