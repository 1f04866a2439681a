import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { removeControlCharacters } from '../domain/typedText';
import { defineStyles } from '../theme/defineStyles';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { Row } from './Layout';
import { IsInSheetContext } from './Sheet';
import { SheetTextInput } from './SheetTextInput';

export interface InputBoxProps extends TextInputProps {
  label: string;
  hasError?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
}

/** The bordered input of every field. Only screen readers get `label`. */
export function InputBox({
  label,
  hasError,
  prefix,
  suffix,
  style,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <Row gap="sm" style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {prefix}
      <Input
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        onChangeText={(text) => onChangeText?.(removeControlCharacters(text))}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {suffix}
    </Row>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing, typography }) => ({
  box: {
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
}));
