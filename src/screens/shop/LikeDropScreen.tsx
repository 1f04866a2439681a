import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { LikeDropTool } from '../../components/shop/likeDrop/LikeDropTool';
import { ShopToolGate } from '../../components/shop/ShopToolGate';

export function LikeDropScreen(): ReactElement {
  const { t } = useTranslation('shop');
  return (
    <Screen>
      <ScreenHeader title={t('tools.LikeDrop.title')} />
      <ShopToolGate>{(shop) => <LikeDropTool shop={shop} />}</ShopToolGate>
    </Screen>
  );
}
