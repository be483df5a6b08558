import type {Control, FieldPath, FieldPathValue, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Option} from '../controls/SegmentedControl';
import type {IconName} from '../primitives/icons';
import {OptionSheet} from '../sheets/OptionSheet';
import {useSheet} from '../sheets/useSheet';
import type {FieldProps} from './Field';
import {FormField} from './FormField';
import {PickerButton} from './PickerButton';

interface FormSelectFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, Output>;
  name: Name;
  options: Option<FieldPathValue<Values, Name>>[];
  icon?: IconName;
}

/** A form field whose value is one of `options`, chosen in a sheet. */
export function FormSelectField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({options, icon, ...fieldProps}: FormSelectFieldProps<Values, Name, Output>) {
  const {t} = useTranslation();
  const sheet = useSheet();
  const {label} = fieldProps;

  return (
    <FormField
      {...fieldProps}
      renderControl={({value, onChange, isInvalid}) => (
        <>
          <PickerButton
            label={label}
            value={options.find(option => option.value === value)?.label}
            placeholder={t('editor.choose')}
            icon={icon}
            isInvalid={isInvalid}
            onPress={sheet.open}
          />
          <OptionSheet
            {...sheet.props}
            title={label}
            options={options}
            value={value}
            onChange={onChange}
          />
        </>
      )}
    />
  );
}
