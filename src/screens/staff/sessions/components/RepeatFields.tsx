import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '../../../../components/controls/Chip';
import {ToggleRow} from '../../../../components/controls/ToggleRow';
import {FormField} from '../../../../components/forms/FormField';
import {Card} from '../../../../components/layout/Card';
import {IconTile} from '../../../../components/primitives/IconTile';
import {getCalendarNames} from '../../../../i18n/formatters';
import type {Weekday} from '../../../../services/generated/models';
import {toggleItem} from '../../../../utils/arrays';
import {getKuwaitParts, shiftDay} from '../../../../utils/kuwaitTime';
import {DAYS_PER_WEEK} from '../../../../utils/kuwaitWeek';
import {buildWeeklyRepeat, type SessionForm} from '../sessionSchema';
import {DayField} from './DayField';
import {RepeatPreview} from './RepeatPreview';

const DEFAULT_WEEK_COUNT = 4;

// In display order. `index` is the `weekdayIndex` of getKuwaitParts.
const WEEKDAYS: {name: Weekday; index: number}[] = [
  {name: 'saturday', index: 6},
  {name: 'sunday', index: 0},
  {name: 'monday', index: 1},
  {name: 'tuesday', index: 2},
  {name: 'wednesday', index: 3},
  {name: 'thursday', index: 4},
  {name: 'friday', index: 5},
];

function WeekdayChips({value, onChange}: {value: Weekday[]; onChange: (value: Weekday[]) => void}) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {WEEKDAYS.map(({name, index}) => (
        <Chip
          key={name}
          role="checkbox"
          label={getCalendarNames('narrowWeekdays')[index] ?? ''}
          accessibilityLabel={getCalendarNames('weekdays')[index]}
          isSelected={value.includes(name)}
          onPress={() => onChange(toggleItem(value, name))}
        />
      ))}
    </View>
  );
}

export function RepeatFields({form}: {form: SessionForm}) {
  const {t} = useTranslation();
  const [day, time, repeat] = useWatch({control: form.control, name: ['day', 'time', 'repeat']});

  function toggleRepeat(isEnabled: boolean) {
    if (isEnabled && repeat.weekdays.length === 0) {
      const {weekdayIndex} = getKuwaitParts(day);
      const weekdays = WEEKDAYS.filter(({index}) => index === weekdayIndex).map(({name}) => name);
      form.setValue('repeat.weekdays', weekdays);
      form.setValue('repeat.until', shiftDay(day, DEFAULT_WEEK_COUNT * DAYS_PER_WEEK - 1));
    }
    form.setValue('repeat.isEnabled', isEnabled, {shouldDirty: true});
    form.clearErrors('repeat');
  }

  return (
    <Card className="gap-4 p-4">
      <ToggleRow
        leading={<IconTile icon="repeat" tone="accent" />}
        label={t('staff.repeat.toggle')}
        description={t('staff.repeat.description')}
        value={repeat.isEnabled}
        onChange={toggleRepeat}
      />
      {repeat.isEnabled && (
        <>
          <FormField
            control={form.control}
            name="repeat.weekdays"
            label={t('staff.repeat.weekdays')}
            renderControl={({value, onChange}) => (
              <WeekdayChips value={value} onChange={onChange} />
            )}
          />
          <DayField form={form} name="repeat.until" label={t('staff.repeat.until')} />
          {repeat.weekdays.length > 0 && (
            <RepeatPreview recurrence={{day, time, repeat: buildWeeklyRepeat(repeat)}} />
          )}
        </>
      )}
    </Card>
  );
}
