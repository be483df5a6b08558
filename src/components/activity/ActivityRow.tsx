import type {ReactNode} from 'react';
import {View} from 'react-native';

import {getLocalizedText} from '../../i18n/formatters';
import type {ActivitySummary} from '../../services/generated/models';
import {AppText} from '../primitives/AppText';
import {ActivityCover, type CoveredActivity} from './ActivityCover';

interface ActivityRowProps {
  activity: CoveredActivity & Pick<ActivitySummary, 'titleEn' | 'titleAr'>;
  /** Secondary lines under the title. */
  details: string[];
  /** Shown under the details. */
  children?: ReactNode;
  /** Shown at the end of the row. */
  trailing?: ReactNode;
}

/** An activity's thumbnail and title, for use inside a card. */
export function ActivityRow({activity, details, children, trailing}: ActivityRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      <ActivityCover activity={activity} className="h-16 w-16 rounded-input" />
      <View className="flex-1 gap-0.5">
        <AppText variant="subheading" numberOfLines={2}>
          {getLocalizedText(activity, 'title')}
        </AppText>
        {details.map(detail => (
          <AppText key={detail} variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        ))}
        {children}
      </View>
      {trailing}
    </View>
  );
}
