import type { ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { radii, spacing } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { FormField, type FormFieldProps } from './FormField';

type TextFieldProps<Values extends FieldValues> = Omit<FormFieldProps, 'error'> &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>>, 'control' | 'name' | 'rules'> &
  Omit<TextInputProps, 'label' | 'error' | 'value' | 'onChangeText' | 'onBlur' | 'ref'>;

/** A text input bound to the react-hook-form field `name`. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  rules,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const colors = useColors();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <FormField label={label} hint={hint} error={error?.message}>
      <TextInput
        {...inputProps}
        ref={ref}
        mode="outlined"
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={error !== undefined}
        // iOS scrolls a multiline input above the keyboard only if the input itself does not scroll.
        scrollEnabled={inputProps.multiline ? false : undefined}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.multiline}
        style={{ backgroundColor: colors.surface }}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.control },
  multiline: { minHeight: 112, paddingTop: spacing.md, paddingBottom: spacing.md },
});
