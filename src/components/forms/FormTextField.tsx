import {useRef} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type {TextInputInstance} from 'react-native';

import {Field, type FieldProps} from './Field';
import {OutlinedInput, type OutlinedInputProps} from './OutlinedInput';
import {useFieldFocus} from './useFieldFocus';

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends Pick<FieldProps, 'label' | 'isLabelHidden' | 'hint'>, OutlinedInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  /** Other fields to validate whenever this one is validated. */
  deps?: FieldPath<Values>[];
}

/** A labelled input bound to a react-hook-form field. The form focuses its first invalid one. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  label,
  isLabelHidden,
  hint,
  className,
  onBlur,
  ...inputProps
}: FormTextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name, rules: {deps}});
  const inputRef = useRef<TextInputInstance>(null);
  const fieldRef = useFieldFocus(field.ref, () => inputRef.current?.focus());

  return (
    <Field
      ref={fieldRef}
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={fieldState.error?.message}
      className={className}>
      <OutlinedInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={fieldState.error?.message ?? hint}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={event => {
          field.onBlur();
          onBlur?.(event);
        }}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Field>
  );
}
