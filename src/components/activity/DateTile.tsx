import clsx from 'clsx';
import {View} from 'react-native';

import {getCalendarNames} from '../../i18n/formatters';
import {getKuwaitParts, type Instant} from '../../utils/kuwaitTime';
import {AppText} from '../primitives/AppText';

/** The weekday and day of `instant`. Set `isOnTint` if the card behind it is tinted. */
export function DateTile({instant, isOnTint = false}: {instant: Instant; isOnTint?: boolean}) {
  const {day, weekdayIndex} = getKuwaitParts(instant);

  return (
    <View
      className={clsx(
        'min-w-12 items-center rounded-[14px] px-1.5 py-1',
        isOnTint ? 'bg-surface' : 'bg-background',
      )}>
      <AppText variant="caption" color="textSecondary">
        {getCalendarNames('narrowWeekdays')[weekdayIndex]}
      </AppText>
      <AppText variant="subheading">{day}</AppText>
    </View>
  );
}
