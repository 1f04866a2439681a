import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRefusalMessage } from '../../../hooks/items/useRefusalMessage';
import type { Item } from '../../../services/api/types';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '../../../services/marketplace/draftText';
import { editItem } from '../../../store/items/editStore';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { Field } from '../../Field';
import { InputBox } from '../../InputBox';
import { Column, Row } from '../../Layout';
import type { TextFieldProps } from '../../TextField';

const MAX_LENGTHS = {
  title: MAX_TITLE_LENGTH,
  description: MAX_DESCRIPTION_LENGTH,
  brand: 100,
  size: 50,
  material: 200,
  sellerNote: 500,
};
/** The share of the maximum length from which the field shows its character count. */
const COUNTER_THRESHOLD_RATIO = 0.8;

interface Props extends TextFieldProps {
  item: Item;
  field: keyof typeof MAX_LENGTHS;
  /** Appears right of the input. */
  aside?: ReactNode;
}

/** Stores each keystroke as an edit of `field`. */
export function ItemTextField({ item, field, label, hint, error, aside, style, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation('editor');
  const errorMessage = useRefusalMessage(item.id, field) ?? error;
  const [typedText, setTypedText] = useState<string | null>(null);
  const value = item[field] ?? '';
  const maxLength = MAX_LENGTHS[field];
  const allowsLineBreaks = field === 'description' || field === 'sellerNote';

  function handleChange(input: string): void {
    const text = allowsLineBreaks ? input : input.replace(/\n/g, ' ');
    setTypedText(text);
    editItem(item.id, { [field]: text });
  }

  const counter = t('characterCount', { length: value.length, maxLength });
  return (
    <Field
      label={label}
      hint={value.length > COUNTER_THRESHOLD_RATIO * maxLength ? counter : hint}
      error={errorMessage}
    >
      <Row gap="sm">
        <Column fill>
          <InputBox
            label={label}
            // The server trims what it stores. Its copy must not take away the space that the seller has just typed.
            value={typedText?.trim() === value.trim() ? typedText : value}
            onChangeText={handleChange}
            maxLength={maxLength}
            hasError={!!errorMessage}
            // Every field wraps, so that a long title or composition is visible whole.
            multiline
            scrollEnabled={false}
            submitBehavior={allowsLineBreaks ? 'newline' : 'blurAndSubmit'}
            style={[!allowsLineBreaks && styles.shortInput, style]}
            {...inputProps}
          />
        </Column>
        {aside}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ shortInput: { minHeight: MIN_TOUCH_SIZE } });
