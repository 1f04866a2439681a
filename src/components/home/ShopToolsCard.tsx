import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SHOP_TOOLS, useToolNavigation } from '../../hooks/shop/useToolNavigation';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { Touchable } from '../Touchable';

export function ShopToolsCard(): ReactElement {
  const { t } = useTranslation('home');
  const openTool = useToolNavigation();

  return (
    <Card style={styles.card}>
      {SHOP_TOOLS.map(({ route, icon }) => (
        <Touchable key={route} onPress={() => openTool(route)} style={styles.tool}>
          <IconBadge icon={icon} size={40} />
          <AppText variant="badge" align="center" android_hyphenationFrequency="normal">
            {t(`tools.${route}`)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.xs, paddingVertical: 14 },
  tool: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
});
