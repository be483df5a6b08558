import clsx from 'clsx';
import {createContext, use, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Calendar, type DateData, LocaleConfig} from 'react-native-calendars';

import {getLanguage} from '../../i18n';
import {formatDate, getCalendarNames} from '../../i18n/formatters';
import {getServerTime} from '../../services/serverClock';
import {MAX_BAR_FONT_SCALE} from '../../theme/typography';
import {getKuwaitDay, getKuwaitParts} from '../../utils/kuwaitTime';
import {SATURDAY_INDEX} from '../../utils/kuwaitWeek';
import {IconButton} from '../controls/IconButton';
import {AppText} from '../primitives/AppText';
import {Touchable} from '../primitives/Touchable';
import {Sheet, type SheetControlProps} from './Sheet';

// The calendar reads its theme only once, so MonthHeader and DayCell apply the colours.
const CALENDAR_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 2};

// The calendar passes no custom props to MonthHeader and DayCell.
const AllowsPastDaysContext = createContext(false);

/** Sets the names with which the calendar announces a new month to a screen reader. */
function configureCalendarLocale() {
  LocaleConfig.locales[getLanguage()] = {
    monthNames: getCalendarNames('months'),
    monthNamesShort: getCalendarNames('shortMonths'),
    dayNames: getCalendarNames('weekdays'),
    dayNamesShort: getCalendarNames('narrowWeekdays'),
  };
  LocaleConfig.defaultLocale = getLanguage();
}

interface MonthHeaderProps {
  month: Pick<Date, 'getFullYear' | 'getMonth'>;
  addMonth: (monthCount: number) => void;
}

function MonthHeader({month, addMonth}: MonthHeaderProps) {
  const {t} = useTranslation();
  const {year, monthIndex} = getKuwaitParts(getServerTime());
  const isCurrentMonth = month.getFullYear() === year && month.getMonth() === monthIndex;
  const allowsPastDays = use(AllowsPastDaysContext);
  const weekdays = getCalendarNames('narrowWeekdays');

  return (
    <View className="gap-3 pb-1">
      <View className="flex-row items-center">
        <IconButton
          icon="back"
          label={t('home.calendar.previousMonth')}
          isDisabled={isCurrentMonth && !allowsPastDays}
          onPress={() => addMonth(-1)}
        />
        <AppText aria-live="polite" variant="subheading" align="center" className="flex-1">
          {`${getCalendarNames('months')[month.getMonth()]} ${month.getFullYear()}`}
        </AppText>
        <IconButton
          icon="forward"
          label={t('home.calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {[...weekdays.slice(SATURDAY_INDEX), ...weekdays.slice(0, SATURDAY_INDEX)].map(weekday => (
          <AppText
            key={weekday}
            variant="axis"
            color="textSecondary"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="flex-1">
            {weekday}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  date?: DateData;
  marking?: {selected?: boolean};
  onPress?: (date: DateData) => void;
}

/** Ignores the calendar's `state` prop, whose "today" is in the phone's time zone. */
function DayCell({date, marking, onPress}: DayCellProps) {
  const allowsPastDays = use(AllowsPastDaysContext);
  if (!date) {
    return null;
  }
  const today = getKuwaitDay(getServerTime());
  const isDisabled = date.dateString < today && !allowsPastDays;
  const isSelected = marking?.selected === true;

  return (
    <Touchable
      role="radio"
      aria-label={formatDate(date.dateString)}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={2}
      onPress={() => onPress?.(date)}
      className={clsx(
        'h-10 w-10 justify-center rounded-full border',
        isSelected ? 'bg-action' : 'bg-transparent',
        date.dateString === today ? 'border-action' : 'border-transparent',
        isDisabled ? 'opacity-40' : 'opacity-100',
      )}>
      <AppText weight="Medium" color={isSelected ? 'onAction' : 'text'} align="center">
        {date.day}
      </AppText>
    </Touchable>
  );
}

interface CalendarSheetProps extends SheetControlProps {
  title: string;
  /** A Kuwait day as `YYYY-MM-DD`. */
  value: string | undefined;
  onChange: (day: string) => void;
  /** Without it, the earliest choice is today in Kuwait. */
  allowsPastDays?: boolean;
}

/** Chooses one day, then closes. */
export function CalendarSheet({
  value,
  onChange,
  allowsPastDays = false,
  ...sheetProps
}: CalendarSheetProps) {
  useEffect(configureCalendarLocale, []);

  function selectDay({dateString}: DateData) {
    sheetProps.onClose();
    onChange(dateString);
  }

  return (
    <Sheet {...sheetProps}>
      {/* The height of six weeks keeps the month buttons still when the month changes. */}
      <View className="min-h-[348px]">
        <AllowsPastDaysContext value={allowsPastDays}>
          <Calendar
            initialDate={value ?? getKuwaitDay(getServerTime())}
            firstDay={SATURDAY_INDEX}
            hideExtraDays
            markedDates={value ? {[value]: {selected: true}} : undefined}
            onDayPress={selectDay}
            customHeader={MonthHeader}
            dayComponent={DayCell}
            theme={CALENDAR_THEME}
          />
        </AllowsPastDaysContext>
      </View>
    </Sheet>
  );
}
