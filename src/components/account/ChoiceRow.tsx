import { useState, type ReactElement } from 'react';

import type { ChoiceProps } from '../choice';
import { ChoiceSheet } from '../ChoiceSheet';
import type { IconName } from '../Icon';
import { MenuRow } from '../MenuRow';

interface Props<Value extends string> extends ChoiceProps<Value> {
  icon: IconName;
  disabled?: boolean;
}

/** A setting that shows its value, and opens a sheet to change it. */
export function ChoiceRow<Value extends string>({ icon, disabled, ...choiceProps }: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = choiceProps.choices.find((choice) => choice.value === choiceProps.value);
  return (
    <>
      <MenuRow
        icon={icon}
        label={choiceProps.label}
        value={selectedChoice?.label}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...choiceProps} />
    </>
  );
}
