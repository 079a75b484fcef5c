import { useState, type ComponentProps, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native';

import { Column } from './layout.tsx';
import { MAX_TEXT_SCALE, Text } from './text.tsx';
import { createThemedStyles, useTheme } from './theme.ts';
import { FONT_FAMILIES, RADIUS } from './tokens.ts';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** Keeps `label` for screen readers only, where the placeholder or heading already says it. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textMuted">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {hasError && (
        <Text role="alert" variant="captionStrong" color="danger">
          {errorMessage}
        </Text>
      )}
      {!hasError && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to the field `name` of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      errorMessage={fieldState.error?.message ?? errorMessage}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 54,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
