import type { ReactElement } from 'react';

import { ChipGroup } from './ChipGroup';
import type { ChoiceProps } from './choice';
import { Column } from './Layout';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetState } from './Sheet';

/** More rows would not fit on a small phone, and could hide the selected one. */
const MAX_ROW_COUNT = 9;

/** Picks one value and closes. A short list appears as rows, and a long one as chips. */
export function ChoiceSheet<Value extends string>({
  isOpen,
  onClose,
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value> & SheetState): ReactElement {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={label}>
      {choices.length > MAX_ROW_COUNT ? (
        <ChipGroup label={label} choices={choices} value={value} onChange={selectValue} />
      ) : (
        <Column role="radiogroup" aria-label={label} gap="sm">
          {choices.map((choice) => (
            <OptionRow
              key={choice.value}
              label={choice.label}
              isSelected={choice.value === value}
              onPress={() => selectValue(choice.value)}
            >
              {choice.icon}
            </OptionRow>
          ))}
        </Column>
      )}
    </Sheet>
  );
}
