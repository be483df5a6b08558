import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '../../../../components/controls/IconButton';
import {TextButton} from '../../../../components/controls/TextButton';
import {AppText} from '../../../../components/primitives/AppText';
import {Icon} from '../../../../components/primitives/Icon';
import {Touchable} from '../../../../components/primitives/Touchable';
import {CalendarSheet} from '../../../../components/sheets/CalendarSheet';
import {useSheet} from '../../../../components/sheets/useSheet';
import {formatDate, getCalendarNames} from '../../../../i18n/formatters';
import {getKuwaitParts, shiftDay} from '../../../../utils/kuwaitTime';
import {DAYS_PER_WEEK, listWeekDays} from '../../../../utils/kuwaitWeek';

// Seven names share the screen's width.
const MAX_WEEKDAY_FONT_SCALE = 1.1;

interface DayButtonProps {
  day: string;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayButton({day, isSelected, isToday, onPress}: DayButtonProps) {
  const {day: dayOfMonth, weekdayIndex} = getKuwaitParts(day);

  return (
    <Touchable
      role="radio"
      aria-label={formatDate(day)}
      aria-checked={isSelected}
      hitSlop={2}
      onPress={onPress}
      className={clsx(
        'min-h-14 shrink grow items-center justify-center rounded-[18px] border py-1',
        isSelected ? 'bg-action' : 'bg-surface',
        isToday || isSelected ? 'border-action' : 'border-surface',
      )}>
      <AppText
        variant="axis"
        align="center"
        className="min-w-[30px]"
        color={isSelected ? 'onAction' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
        adjustsFontSizeToFit>
        {getCalendarNames('narrowWeekdays')[weekdayIndex]}
      </AppText>
      <AppText variant="subheading" color={isSelected ? 'onAction' : 'text'}>
        {dayOfMonth}
      </AppText>
    </Touchable>
  );
}

interface WeekStripProps {
  day: string;
  today: string;
  onChange: (day: string) => void;
}

/** The week of `day`, with buttons for the adjacent weeks and a calendar. */
export function WeekStrip({day, today, onChange}: WeekStripProps) {
  const {t} = useTranslation();
  const calendarSheet = useSheet();
  const {year, monthIndex} = getKuwaitParts(day);
  const monthLabel = `${getCalendarNames('shortMonths')[monthIndex]} ${year}`;

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Touchable
          aria-label={`${t('staff.today.chooseDay')}: ${monthLabel}`}
          onPress={calendarSheet.open}
          className="min-h-11 flex-1 flex-row items-center gap-1.5">
          <AppText variant="subheading" numberOfLines={1} className="shrink">
            {monthLabel}
          </AppText>
          <Icon name="expand" size={16} />
        </Touchable>
        {day !== today && (
          <TextButton
            label={t('calendar.today')}
            onPress={() => onChange(today)}
            className="px-1"
          />
        )}
        <IconButton
          icon="back"
          label={t('staff.today.previousWeek')}
          onPress={() => onChange(shiftDay(day, -DAYS_PER_WEEK))}
        />
        <IconButton
          icon="forward"
          label={t('staff.today.nextWeek')}
          onPress={() => onChange(shiftDay(day, DAYS_PER_WEEK))}
        />
      </View>
      <View role="radiogroup" aria-label={t('staff.today.week')} className="flex-row gap-1">
        {listWeekDays(day).map(weekDay => (
          <DayButton
            key={weekDay}
            day={weekDay}
            isSelected={weekDay === day}
            isToday={weekDay === today}
            onPress={() => onChange(weekDay)}
          />
        ))}
      </View>
      <CalendarSheet
        {...calendarSheet.props}
        title={t('staff.today.chooseDay')}
        value={day}
        onChange={onChange}
        allowsPastDays
      />
    </View>
  );
}
