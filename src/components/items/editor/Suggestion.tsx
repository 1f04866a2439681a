import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { AppText } from '../../AppText';
import { Chip } from '../../Chip';
import { Row } from '../../Layout';

interface Props {
  reason: string;
  value: string;
  onAccept: () => void;
}

/** A value that the photos suggest. It is filled in only when the seller taps it. */
export function Suggestion({ reason, value, onAccept }: Props): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <Row style={styles.row}>
      <AppText variant="small" color="secondaryText">
        {reason}
      </AppText>
      <Chip icon="add-circle" label={value} accessibilityLabel={t('labels.accept', { value })} onPress={onAccept} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap', columnGap: spacing.sm } });
