import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { defineStyles } from '../../../theme/defineStyles';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { AppText } from '../../AppText';
import type { ChoiceProps } from '../../choice';
import { ChoiceSheet } from '../../ChoiceSheet';
import { Field } from '../../Field';
import { Icon } from '../../Icon';
import { Column } from '../../Layout';
import { Touchable } from '../../Touchable';

const NO_VALUE = '';

interface Props<Value extends string> extends ChoiceProps<Value> {
  /** Adds a choice that empties the field. */
  onClear?: () => void;
  hint?: string;
}

/** A form field that shows its value, and opens a sheet to change it. */
export function SelectField<Value extends string>({
  label,
  choices,
  value,
  onChange,
  onClear,
  hint,
}: Props<Value>): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = choices.find((choice) => choice.value === value);
  const valueLabel = selectedChoice?.label ?? t('notSet');

  return (
    <Field label={label} hint={hint}>
      <Touchable aria-label={`${label}, ${valueLabel}`} onPress={() => setIsOpen(true)} style={styles.box}>
        {selectedChoice?.icon}
        <Column fill>
          <AppText color={value === null ? 'secondaryText' : 'text'} numberOfLines={1}>
            {valueLabel}
          </AppText>
        </Column>
        <Icon name="chevron-down" size={16} color="secondaryText" />
      </Touchable>
      <ChoiceSheet<Value | typeof NO_VALUE>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={label}
        choices={onClear ? [...choices, { value: NO_VALUE, label: t('notSet') }] : choices}
        value={value ?? NO_VALUE}
        onChange={(choice) => (choice === NO_VALUE ? onClear?.() : onChange(choice))}
      />
    </Field>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
