import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

/**
 * A sheet renders in a portal, where a `value` from outside arrives one commit after the keystroke. React Native would
 * restore the previous text in between, which moves the cursor and breaks predictive typing, so this holds a copy.
 */
export function SheetTextInput({ value, onChangeText, ...inputProps }: TextInputProps): ReactElement {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChange(newText: string): void {
    setText(newText);
    onChangeText?.(newText);
  }

  // A sheet moves above the keyboard only for its own input component.
  return <BottomSheetTextInput {...inputProps} value={text} onChangeText={handleChange} />;
}
