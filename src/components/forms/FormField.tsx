import {type ReactNode, use, useImperativeHandle, useRef} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {View, type ViewInstance} from 'react-native';

import {Field, type FieldProps} from './Field';
import {ScrollToFieldContext} from './FormScrollView';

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
  className,
  ...fieldProps
}: FormFieldProps<Values, Name, Output>) {
  const {field, fieldState} = useController({control, name});
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<ViewInstance>(null);

  useImperativeHandle(field.ref, () => ({
    focus: () => viewRef.current && scrollToField?.(viewRef.current),
  }));

  return (
    <View ref={viewRef} collapsable={false} className={className}>
      <Field {...fieldProps} error={fieldState.error?.message}>
        {renderControl({
          value: field.value,
          onChange: field.onChange,
          isInvalid: fieldState.invalid,
        })}
      </Field>
    </View>
  );
}
