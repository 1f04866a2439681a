import type { ReactElement, ReactNode } from 'react';

import type { ChoiceProps } from './choice';
import { Column } from './Layout';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetState } from './Sheet';

interface Props<Value extends string> extends ChoiceProps<Value>, SheetState {
  renderIcon?: (value: Value) => ReactNode;
}

/** Picks one value and closes. */
export function ChoiceSheet<Value extends string>({
  isOpen,
  onClose,
  label,
  choices,
  value,
  onChange,
  renderIcon,
}: Props<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={label}>
      <Column role="radiogroup" aria-label={label} gap="sm">
        {choices.map((choice) => (
          <OptionRow
            key={choice.value}
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => selectValue(choice.value)}
          >
            {renderIcon?.(choice.value)}
          </OptionRow>
        ))}
      </Column>
    </Sheet>
  );
}
