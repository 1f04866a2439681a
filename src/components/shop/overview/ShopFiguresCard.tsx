import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ShopListings } from '../../../hooks/shop/useListings';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTheme } from '../../../theme/theme';
import { AppText } from '../../AppText';
import { HeroCard } from '../../HeroCard';
import { Column, Row } from '../../Layout';

const UNKNOWN_FIGURE = '–';

interface Props extends ShopListings {
  currency: string;
}

export function ShopFiguresCard({ query, activeListings, currency }: Props): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const { colors } = useTheme();
  const { formatNumber, formatPrice } = useFormatters();
  const totalCents = activeListings.reduce((total, { priceCents }) => total + priceCents, 0);
  const figures = [
    { name: 'active', value: activeListings.length },
    { name: 'likes', value: activeListings.reduce((total, { likeCount }) => total + likeCount, 0) },
    { name: 'sold', value: query.data?.filter(({ status }) => status === 'sold').length ?? 0 },
  ] as const;

  return (
    <HeroCard>
      <Row>
        <Column fill accessible>
          <AppText variant="fieldLabel" color="onPrimary">
            {t('figures.value')}
          </AppText>
          <AppText variant="display" color="onPrimary">
            {query.data ? formatPrice(totalCents, currency) : UNKNOWN_FIGURE}
          </AppText>
        </Column>
        {query.isLoading && <ActivityIndicator color={colors.onPrimary} aria-label={t('common:loading')} />}
      </Row>
      <Row gap="sm" style={styles.figures}>
        {figures.map(({ name, value }) => (
          <Column key={name} fill accessible>
            <AppText variant="header" color="onPrimary">
              {query.data ? formatNumber(value) : UNKNOWN_FIGURE}
            </AppText>
            <AppText variant="caption" color="onPrimary">
              {t(`figures.${name}`)}
            </AppText>
          </Column>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' } });
