import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_DROP_PERCENT, MIN_DROP_PERCENT } from '../../../domain/priceReduction';
import { useTheme } from '../../../theme/theme';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { AppText } from '../../AppText';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';

interface Props {
  percent: number;
  onChange: (percent: number) => void;
}

export function DropPercentField({ percent, onChange }: Props): ReactElement {
  const { t } = useTranslation('shop');
  const { colors } = useTheme();

  return (
    <Column>
      <Row gap="sm">
        <Column fill>
          <AppText variant="fieldLabel" color="secondaryText">
            {t('likeDrop.rule.percent')}
          </AppText>
        </Column>
        <AppText variant="header" color="primary">
          {t('percentOff', { percent })}
        </AppText>
      </Row>
      <Row>
        <IconButton
          icon="remove"
          label={t('likeDrop.rule.decrease')}
          disabled={percent <= MIN_DROP_PERCENT}
          onPress={() => onChange(percent - 1)}
        />
        <Slider
          accessibilityLabel={t('likeDrop.rule.percent')}
          value={percent}
          onValueChange={onChange}
          minimumValue={MIN_DROP_PERCENT}
          maximumValue={MAX_DROP_PERCENT}
          step={1}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label={t('likeDrop.rule.increase')}
          disabled={percent >= MAX_DROP_PERCENT}
          onPress={() => onChange(percent + 1)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TOUCH_SIZE } });
