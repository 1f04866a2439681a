import { useState, type ReactElement, type ReactNode } from 'react';

import type { AttributeName, Option } from '../../data/catalog';

interface DropdownProps {
  name: AttributeName;
  label: string;
  options: Option[];
  selectedOption: Option | null;
  onSelect: (option: Option) => void;
  /** Shown above the options while the menu is open. */
  children?: ReactNode;
}

/** Not a `select`: the options exist in the document only while the menu is open. */
export function Dropdown({ name, label, options, selectedOption, onSelect, children }: DropdownProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Option): void {
    onSelect(option);
    setIsOpen(false);
  }

  return (
    <div className="dropdown" data-field={name}>
      {label}
      <button
        type="button"
        role="combobox"
        aria-label={label}
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        {selectedOption?.title ?? 'Choose'}
      </button>
      {isOpen && (
        <div className="menu" role="listbox">
          {children}
          {options.map((option) => (
            <div
              key={option.id}
              role="option"
              aria-selected={option.id === selectedOption?.id}
              data-id={option.id}
              onClick={() => selectOption(option)}
            >
              {option.title}
            </div>
          ))}
        </div>
      )}
    </div>
  );
}
