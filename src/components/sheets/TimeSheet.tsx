import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatTime} from '../../i18n/formatters';
import {getKuwaitParts} from '../../utils/kuwaitTime';
import {buildTimeOfDay, convertToInstant, type TimeOfDayParts} from '../../utils/timeOfDay';
import {Button} from '../controls/Button';
import {type Option, SegmentedControl} from '../controls/SegmentedControl';
import {Field} from '../forms/Field';
import {AppText} from '../primitives/AppText';
import {Touchable} from '../primitives/Touchable';
import {Sheet, type SheetControlProps} from './Sheet';

const NOON_HOUR = 12;
const HOUR_OPTIONS = Array.from({length: NOON_HOUR}, (_, hour) => ({
  value: hour,
  label: String(hour || NOON_HOUR),
}));
const MINUTE_OPTIONS = Array.from({length: 12}, (_, index) => ({
  value: index * 5,
  label: String(index * 5).padStart(2, '0'),
}));

interface NumberGridProps {
  label: string;
  options: Option<number>[];
  value: number;
  onChange: (value: number) => void;
}

function NumberGrid({label, options, value, onChange}: NumberGridProps) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="-m-[3px] flex-row flex-wrap">
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <View key={option.value} className="w-[16.6%] p-[3px]">
              <Touchable
                role="radio"
                aria-checked={isSelected}
                hitSlop={3}
                onPress={() => onChange(option.value)}
                className={clsx(
                  'min-h-11 justify-center rounded-input',
                  isSelected ? 'bg-action' : 'bg-background',
                )}>
                <AppText variant="label" color={isSelected ? 'onAction' : 'text'} align="center">
                  {option.label}
                </AppText>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Field>
  );
}

interface TimeSheetProps extends SheetControlProps {
  title: string;
  /** `HH:MM` on the 24-hour clock. */
  value: string;
  onChange: (timeOfDay: string) => void;
}

/** Chooses a time of day in five-minute steps. Each press calls `onChange`. */
export function TimeSheet({value, onChange, ...sheetProps}: TimeSheetProps) {
  const {t} = useTranslation();
  const instant = convertToInstant(value);
  const {hour, minute} = getKuwaitParts(instant);
  const hourInPeriod = hour % NOON_HOUR;
  const periodStartHour = hour - hourInPeriod;

  function updateTime(change: Partial<TimeOfDayParts>) {
    onChange(buildTimeOfDay({hour, minute, ...change}));
  }

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}>
      <View className="flex-row items-center gap-3">
        <AppText aria-live="polite" variant="display" color="accent" className="flex-1">
          {formatTime(instant)}
        </AppText>
        <View className="w-32">
          <SegmentedControl
            label={t('staff.time.period')}
            options={[
              {value: 0, label: t('calendar.am')},
              {value: NOON_HOUR, label: t('calendar.pm')},
            ]}
            value={periodStartHour}
            onChange={startHour => updateTime({hour: startHour + hourInPeriod})}
          />
        </View>
      </View>
      <NumberGrid
        label={t('staff.time.hour')}
        options={HOUR_OPTIONS}
        value={hourInPeriod}
        onChange={selectedHour => updateTime({hour: periodStartHour + selectedHour})}
      />
      <NumberGrid
        label={t('staff.time.minute')}
        options={MINUTE_OPTIONS}
        value={minute}
        onChange={selectedMinute => updateTime({minute: selectedMinute})}
      />
    </Sheet>
  );
}
