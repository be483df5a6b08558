import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RosterCounts} from '../../services/generated/models';
import {AppText} from '../primitives/AppText';

export function CheckInCount({counts: {checkedInCount, booked}}: {counts: RosterCounts}) {
  const {t} = useTranslation();
  return (
    <AppText variant="caption" weight="SemiBold" color="success">
      {t('door.checkedInOfBooked', {checkedInCount, booked})}
    </AppText>
  );
}

/** Decorative: a CheckInCount beside it gives the numbers. */
export function CheckInBar({counts: {checkedInCount, booked}}: {counts: RosterCounts}) {
  const percent = booked > 0 ? (100 * checkedInCount) / booked : 0;
  return (
    <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-surface-muted">
      <View className="rounded-full bg-success-fill" style={{width: `${percent}%`}} />
    </View>
  );
}
