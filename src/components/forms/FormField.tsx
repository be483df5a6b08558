import type {ReactNode} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import {Field, type FieldProps} from './Field';
import {useFieldFocus} from './useFieldFocus';

interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  isInvalid: boolean;
}

interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: Name;
  renderControl: (props: ControlProps<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds a control other than a text input to a form, which scrolls to it if it is invalid. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  renderControl,
  ...fieldProps
}: FormFieldProps<Values, Name, Output>) {
  const {field, fieldState} = useController({control, name});
  const fieldRef = useFieldFocus(field.ref);

  return (
    <Field {...fieldProps} ref={fieldRef} error={fieldState.error?.message}>
      {renderControl({value: field.value, onChange: field.onChange, isInvalid: fieldState.invalid})}
    </Field>
  );
}
