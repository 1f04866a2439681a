import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';

export function LikeCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('shop');
  const { formatNumber } = useFormatters();
  return (
    <Row accessible aria-label={t('likeCount', { count })} style={styles.row}>
      <Icon name="heart-outline" size={13} color="secondaryText" />
      <AppText variant="caption" color="secondaryText">
        {formatNumber(count)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 2 } });
