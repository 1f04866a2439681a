import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PRICE_CHOICES } from '../../domain/money';
import { useAccountUpdate } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getLanguageChoices } from '../../locales/languages';
import type { Account } from '../../services/api/types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { MenuRow } from '../MenuRow';
import { Toggle } from '../Toggle';
import { ChoiceRow } from './ChoiceRow';

const COMMON_CURRENCIES = ['EUR', 'GBP', 'PLN', 'CZK', 'SEK', 'DKK', 'CHF', 'USD'];

export function ListingSettingsCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { mutate: updateAccount } = useAccountUpdate();
  const isOffline = !useIsOnline();
  const currencies = [...new Set([...COMMON_CURRENCIES, account.currency])];

  return (
    <Card>
      <AppText variant="section" role="heading">
        {t('settings.listings')}
      </AppText>
      <ChoiceRow
        icon="language-outline"
        label={t('settings.listingLanguage')}
        choices={getLanguageChoices(account.availableListingLanguages)}
        value={account.listingLanguage}
        onChange={(listingLanguage) => updateAccount({ listingLanguage })}
        disabled={isOffline}
      />
      <Divider />
      <ChoiceRow
        icon="pricetag-outline"
        label={t('settings.defaultPrice')}
        choices={PRICE_CHOICES.map((value) => ({ value, label: t(`common:priceChoices.${value}`) }))}
        value={account.defaultPriceChoice}
        onChange={(defaultPriceChoice) => updateAccount({ defaultPriceChoice })}
        disabled={isOffline}
      />
      <Divider />
      <ChoiceRow
        icon="cash-outline"
        label={t('settings.currency')}
        choices={currencies.map((value) => ({ value, label: value }))}
        value={account.currency}
        onChange={(currency) => updateAccount({ currency })}
        disabled={isOffline}
      />
      <Divider />
      <MenuRow
        icon="sparkles-outline"
        label={t('settings.studio')}
        description={t('settings.studioDescription')}
        disabled={isOffline}
      >
        <Toggle
          label={t('settings.studio')}
          value={account.isStudioDefault}
          onChange={(isStudioDefault) => updateAccount({ isStudioDefault })}
          disabled={isOffline}
        />
      </MenuRow>
    </Card>
  );
}
