import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';

import { countCharacters } from '../../../models/text';
import { createThemedStyles, usePalette } from '../../theme/themedStyles';
import { FONT, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useInputState } from '../ui/useInputState';

import { FieldFrame, type FieldProps, useFieldBoxStyles } from './FieldFrame';

type TextFieldProps<Input extends FieldValues, Output> = FieldProps<Input, Output> &
  TextInputProps & {
    /** Shows a counter. Longer text gets an error on submit, because cutting pasted text would lose it. */
    lengthLimit?: number;
    /** For a field that is checked as it is typed, outside the form's own validation. */
    errorText?: string;
    trailing?: ReactNode;
  };

export function TextField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactNode {
  const { control, name, label, hint, lengthLimit, errorText, trailing, style, ...inputProps } = props;
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const error = errorText ?? fieldState.error?.message;
  const { isFocused, inputStyle, focusHandlers } = useInputState(value);
  const counter = lengthLimit ? `${countCharacters(value)}/${lengthLimit}` : undefined;
  return (
    <FieldFrame label={label} hint={hint} error={error} counter={counter}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, error !== undefined && boxStyles.invalid]}>
        <TextInput
          {...inputProps}
          {...focusHandlers}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          placeholderTextColor={palette.foreground.muted}
          style={[styles.input, inputStyle, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    fontFamily: FONT.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: palette.foreground.text,
  },
  multiline: { minHeight: 140, maxHeight: 260, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
