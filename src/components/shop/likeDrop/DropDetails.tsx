import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseDecimalAmount } from '../../../domain/money';
import { useFormatters } from '../../../hooks/useFormatters';
import type { PriceChange } from '../../../store/shop/shopQueries';
import { AppText } from '../../AppText';
import { Row } from '../../Layout';
import { StatusPill } from '../../StatusPill';
import { PriceTransition } from '../PriceTransition';

interface Props {
  change: PriceChange;
  currency: string;
}

export function DropDetails({ change: { oldPrice, newPrice, at, result }, currency }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { formatDateTime } = useFormatters();
  return (
    <Row gap="xs" style={styles.row}>
      <PriceTransition
        oldCents={parseDecimalAmount(oldPrice)}
        newCents={parseDecimalAmount(newPrice)}
        currency={currency}
        hasFailed={result === 'failed'}
      />
      <AppText variant="caption" color="secondaryText">
        {formatDateTime(at)}
      </AppText>
      {result !== 'ok' && (
        <StatusPill tone={result === 'failed' ? 'danger' : 'warning'} label={t(`likeDrop.history.${result}`)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap', justifyContent: 'space-between' } });
