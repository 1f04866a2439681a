import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../theme/defineStyles';
import { HEADER_HEIGHT } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A tab's header has no back button. */
  isTab?: boolean;
}

/** `children` appear at the right. */
export function ScreenHeader({ title, subtitle, isTab = false, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <Row gap="xs" style={[styles.header, { paddingTop: insets.top }]}>
      {!isTab && <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />}
      <Column fill style={styles.titles}>
        <AppText variant={isTab ? 'figure' : 'header'} role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

const useStyles = defineStyles(({ colors, spacing }) => ({
  header: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  titles: {
    minHeight: HEADER_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
}));
