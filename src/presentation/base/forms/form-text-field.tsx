import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';
import { Field } from './field';
import { TextInput, type TextInputProps } from './text-input';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The user's wording for each issue code of this field's schema. */
  errorMessages: Readonly<Record<string, string>>;
  fieldStyle?: StyleProp<ViewStyle>;
}

/** A labelled text input bound to react-hook-form. A failed submit focuses it. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessages,
  fieldStyle,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <Field label={props.label} error={error?.message && errorMessages[error.message]} style={fieldStyle}>
      <TextInput
        {...props}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={(event) => {
          onBlur();
          props.onBlur?.(event);
        }}
        isInvalid={invalid}
      />
    </Field>
  );
}
