import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '../../../../components/controls/Chip';
import {Banner} from '../../../../components/feedback/Banner';
import {FieldRow} from '../../../../components/forms/FieldRow';
import {FormField} from '../../../../components/forms/FormField';
import {FormSection} from '../../../../components/forms/FormSection';
import {FormTextField} from '../../../../components/forms/FormTextField';
import {PickerButton} from '../../../../components/forms/PickerButton';
import {TimeSheet} from '../../../../components/sheets/TimeSheet';
import {useSheet} from '../../../../components/sheets/useSheet';
import {formatDuration, formatTime} from '../../../../i18n/formatters';
import {convertToInstant} from '../../../../utils/timeOfDay';
import type {SessionForm} from '../sessionSchema';
import {DayField} from './DayField';

const COMMON_DURATIONS_MIN = [45, 60, 90, 120, 180, 240];

export function TimeFields({form, hasSales = false}: {form: SessionForm; hasSales?: boolean}) {
  const {t} = useTranslation();
  const {control} = form;
  const timeSheet = useSheet();
  const durationText = useWatch({control, name: 'durationMin'});
  const timeLabel = t('staff.session.startTime');

  return (
    <FormSection title={t('staff.session.timeSection')} icon="calendar" tone="info">
      {hasSales && <Banner tone="info" icon="bell" message={t('staff.session.move.notice')} />}
      <DayField form={form} name="day" label={t('staff.session.date')} />
      <FieldRow>
        <FormField
          control={control}
          name="time"
          label={timeLabel}
          renderControl={({value, onChange, isInvalid}) => (
            <>
              <PickerButton
                label={timeLabel}
                value={formatTime(convertToInstant(value))}
                placeholder={t('editor.choose')}
                isInvalid={isInvalid}
                onPress={timeSheet.open}
              />
              <TimeSheet {...timeSheet.props} title={timeLabel} value={value} onChange={onChange} />
            </>
          )}
        />
        <FormTextField
          control={control}
          name="durationMin"
          label={t('staff.session.duration')}
          suffix={t('staff.session.minuteUnit')}
          inputMode="numeric"
        />
      </FieldRow>
      <View
        role="radiogroup"
        aria-label={t('staff.session.commonDurations')}
        className="flex-row flex-wrap gap-2">
        {COMMON_DURATIONS_MIN.map(durationMin => (
          <Chip
            key={durationMin}
            label={formatDuration(durationMin)}
            isSelected={durationText === String(durationMin)}
            onPress={() =>
              form.setValue('durationMin', String(durationMin), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </View>
    </FormSection>
  );
}
