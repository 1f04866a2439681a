import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { defineStyles } from '../../theme/defineStyles';
import { useTheme } from '../../theme/theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  onPress: () => void;
  disabled: boolean;
  isSending: boolean;
}

export function SendButton({ onPress, disabled, isSending }: Props): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t(isSending ? 'composer.sending' : 'composer.send')}
      aria-busy={isSending}
      disabled={disabled || isSending}
      onPress={onPress}
      style={styles.button}
    >
      {isSending ? <ActivityIndicator color={colors.onPrimary} aria-hidden /> : <Icon name="send" color="onPrimary" />}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radii }) => ({
  button: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.primary,
  },
}));
