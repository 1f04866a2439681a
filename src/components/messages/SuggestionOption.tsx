import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReplySuggestion } from '../../store/messages/replySuggestions';
import { defineStyles } from '../../theme/defineStyles';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Layout';
import { StatusPill } from '../StatusPill';
import { Touchable } from '../Touchable';

const KIND_PILLS = {
  accept: { tone: 'success', icon: 'checkmark' },
  acceptBelowFloor: { tone: 'warning', icon: 'warning-outline' },
  counterOffer: { tone: 'primary', icon: 'swap-horizontal' },
  decline: { tone: 'danger', icon: 'close' },
} as const;

interface Props {
  suggestion: ReplySuggestion;
  onSelect: (text: string) => void;
  maxLineCount?: number;
}

export function SuggestionOption({ suggestion, onSelect, maxLineCount }: Props): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { kind, text, translation } = suggestion;

  return (
    <Touchable onPress={() => onSelect(text)} style={styles.option}>
      {kind !== 'answer' && (
        <Row>
          <StatusPill {...KIND_PILLS[kind]} label={t(`suggestions.kinds.${kind}`)} />
        </Row>
      )}
      <AppText numberOfLines={maxLineCount}>{text}</AppText>
      {!!translation && (
        <AppText variant="small" color="secondaryText" numberOfLines={maxLineCount}>
          {translation}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  option: {
    minHeight: MIN_TOUCH_SIZE,
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
}));
