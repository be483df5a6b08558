import {useTranslation} from 'react-i18next';

import {FormField} from '../../../../components/forms/FormField';
import {PickerButton} from '../../../../components/forms/PickerButton';
import {CalendarSheet} from '../../../../components/sheets/CalendarSheet';
import {useSheet} from '../../../../components/sheets/useSheet';
import {formatDateWithYear, formatWeekday} from '../../../../i18n/formatters';
import type {SessionForm} from '../sessionSchema';

interface DayFieldProps {
  form: SessionForm;
  name: 'day' | 'repeat.until';
  label: string;
}

export function DayField({form, name, label}: DayFieldProps) {
  const {t} = useTranslation();
  const sheet = useSheet();

  return (
    <FormField
      control={form.control}
      name={name}
      label={label}
      renderControl={({value, onChange, isInvalid}) => (
        <>
          <PickerButton
            icon="calendar"
            label={label}
            value={`${formatWeekday(value)} ${formatDateWithYear(value)}`}
            placeholder={t('editor.choose')}
            isInvalid={isInvalid}
            onPress={sheet.open}
          />
          <CalendarSheet {...sheet.props} title={label} value={value} onChange={onChange} />
        </>
      )}
    />
  );
}
