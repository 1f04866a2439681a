import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanChooser } from '../../components/account/PlanChooser';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useEntitlement, usePlanCatalogue } from '../../hooks/account/usePlans';
import type { ScreenProps } from '../../navigation/routes';

export function PlansScreen({ navigation, route }: ScreenProps<'Plans'>): ReactElement {
  const { t } = useTranslation('plans');
  const catalogue = usePlanCatalogue();
  const entitlement = useEntitlement();

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {catalogue.data && entitlement.data ? (
        <PlanChooser
          catalogue={catalogue.data}
          entitlement={entitlement.data}
          reason={route.params?.reason}
          onUpgraded={() => navigation.goBack()}
        />
      ) : (
        <QueryFallback query={catalogue.data ? entitlement : catalogue} />
      )}
    </Screen>
  );
}
