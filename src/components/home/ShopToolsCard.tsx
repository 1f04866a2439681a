import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { Touchable } from '../Touchable';

const TOOLS = [
  { route: 'BulkPrice', icon: 'pricetags-outline' },
  { route: 'LikeDrop', icon: 'heart-outline' },
  { route: 'Messages', icon: 'chatbubble-ellipses-outline' },
  { route: 'SearchAlerts', icon: 'notifications-outline' },
] as const;

export function ShopToolsCard(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  function openTool(route: (typeof TOOLS)[number]['route']): void {
    if (route === 'Messages') navigation.navigate('Tabs', { screen: route });
    else navigation.navigate(route);
  }

  return (
    <Card style={styles.card}>
      {TOOLS.map(({ route, icon }) => (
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
  tool: { flex: 1, alignItems: 'center', gap: 6 },
});
